import { View } from 'react-native';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';

export interface Benefit {
  icon: IconName;
  title: string;
  detail: string;
}

const ALL_BENEFITS: Benefit[] = [
  { icon: 'document-text-outline', title: 'Summary and full story', detail: 'Each sentence tied to its source' },
  { icon: 'git-compare-outline', title: 'Headlines side by side', detail: 'See the words that frame it' },
  { icon: 'eye-off-outline', title: 'Missing context', detail: 'What each report left out' },
];

export function ProBenefits({ benefits = ALL_BENEFITS }: { benefits?: Benefit[] }) {
  return (
    <View className="gap-3.5">
      {benefits.map(({ icon, title, detail }) => (
        <View key={title} accessible className="flex-row items-center gap-3">
          <IconDisc icon={icon} />
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
