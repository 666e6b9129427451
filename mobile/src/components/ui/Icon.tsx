import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, useColors } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'heading' }: { name: IconName; size?: number; color?: ColorName }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
