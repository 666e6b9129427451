import { View } from 'react-native';
import { type Tone, useColors } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({ icon, size = 40, tone = 'accent' }: { icon: IconName; size?: number; tone?: Tone }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}
