import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatRelativeTime } from '../../format/formatTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui/Text';

interface StoryOverlineProps {
  label: string;
  updatedAt: number;
  timePrefix?: string;
  isOnHero?: boolean;
  children?: ReactNode;
}

/** "WORLD · 12 min ago" */
export function StoryOverline({ label, updatedAt, timePrefix = '', isOnHero, children }: StoryOverlineProps) {
  const now = useNow();
  // Large text moves the time to a line of its own.
  const separator = useIsLargeText() ? '' : '· ';
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="overline" color={isOnHero ? 'hero-accent' : 'link'}>
        {label}
      </Text>
      <Text variant="caption" color={isOnHero ? 'hero-body' : 'secondary'}>
        {`${separator}${timePrefix}${formatRelativeTime(updatedAt, now)}`}
      </Text>
      {children}
    </View>
  );
}
