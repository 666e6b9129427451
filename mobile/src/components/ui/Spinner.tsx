import { ActivityIndicator } from 'react-native';
import { type ColorName, useColors } from '../../theme/theme';

export function Spinner({ color = 'link', label = 'Loading' }: { color?: ColorName; label?: string }) {
  return <ActivityIndicator color={useColors()[color]} aria-label={label} />;
}
