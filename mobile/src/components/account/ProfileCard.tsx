import type { User } from '@elsesaid/domain';
import { View } from 'react-native';
import { formatLongDate } from '../../format/formatTime';
import { useCurrentUser, useHasProAccess } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { SkeletonCards } from '../ui/Skeleton';
import { ErrorPanel } from '../ui/StatePanel';
import { Text } from '../ui/Text';

function describeSubscription({ proExpiresAt, proWillRenew }: User, hasProAccess: boolean): string {
  if (!hasProAccess || proExpiresAt === null) return 'No subscription';
  return `${proWillRenew ? 'Renews' : 'Ends'} ${formatLongDate(proExpiresAt)}`;
}

export function ProfileCard() {
  const { data: user, error, refetch } = useCurrentUser();
  const hasProAccess = useHasProAccess();
  const isLargeText = useIsLargeText();
  if (!user && error) return <ErrorPanel title="Couldn’t load your account" error={error} onRetry={refetch} />;
  if (!user) return <SkeletonCards label="Loading your account" count={1} />;
  return (
    <Card accessible className="flex-row items-center gap-3 p-4">
      {!isLargeText && (
        <View aria-hidden className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary">
          <Text variant="heading" color="on-primary" allowFontScaling={false}>
            {user.email.charAt(0).toUpperCase()}
          </Text>
        </View>
      )}
      <View className="flex-1 gap-1">
        <Text variant="label">{user.email}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge label={hasProAccess ? 'Pro' : 'Free'} tone={hasProAccess ? 'accent' : 'neutral'} />
          <Text variant="caption">{describeSubscription(user, hasProAccess)}</Text>
        </View>
      </View>
    </Card>
  );
}
