import { MIN_ANALYSIS_SOURCE_COUNT, type Story } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { type Benefit, ProBenefits } from './ProBenefits';

// A story with too few sources has no analysis, so its card must not promise one.
const UNANALYSED_STORY_BENEFITS: Benefit[] = [
  { icon: 'git-compare-outline', title: 'Headlines side by side', detail: 'Each outlet’s own words on this story' },
  {
    icon: 'document-text-outline',
    title: 'Analysis of bigger stories',
    detail: 'Summary, framing and missing context, once more outlets report',
  },
];

export function PaywallCard({ story }: { story: Story }) {
  const navigation = useNavigation();
  const hasAnalysis = story.sourceCount >= MIN_ANALYSIS_SOURCE_COUNT;
  const outlets = formatCount(story.sourceCount, 'outlet');
  return (
    <Card className="gap-4 p-5">
      <View className="gap-2.5">
        <View className="flex-row items-center gap-1">
          <Icon name="lock-closed" size={12} color="link" />
          <Text variant="overline" color="link">
            Elsesaid Pro
          </Text>
        </View>
        <Text variant="subtitle" role="heading">
          {hasAnalysis ? `See how ${outlets} told this story` : `See how ${outlets} headlined it`}
        </Text>
      </View>
      <ProBenefits benefits={hasAnalysis ? undefined : UNANALYSED_STORY_BENEFITS} />
      <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}
