import { View } from 'react-native';
import { type ColorName, type Tone, useColors } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeTone = Tone | 'primary' | 'on-hero';

function getBadgeColors(tone: BadgeTone): { background: ColorName; color: ColorName } {
  if (tone === 'primary') return { background: 'primary', color: 'on-primary' };
  if (tone === 'on-hero') return { background: 'on-primary', color: 'hero' };
  return { background: `${tone}-tint`, color: tone };
}

export function Badge({ label, tone = 'accent', icon }: { label: string; tone?: BadgeTone; icon?: IconName }) {
  const { background, color } = getBadgeColors(tone);
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[5px]"
      style={{ backgroundColor: useColors()[background] }}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
