import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASS_NAME = 'rounded-3xl border border-border bg-card';

/** `className` supplies the padding, which is usually `p-4`. */
export function Card({ className, ...props }: ViewProps) {
  return <View {...props} className={clsx(CARD_CLASS_NAME, className)} />;
}

export function Divider({ className }: { className?: string }) {
  return <View className={clsx('h-px bg-border', className)} />;
}
