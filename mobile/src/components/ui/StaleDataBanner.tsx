import { View } from 'react-native';
import { formatDayAndTime } from '../../format/formatTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { Banner, OfflineBanner } from './Banner';

interface StaleDataBannerProps {
  /** The error of the latest refresh, or null. */
  error: unknown;
  updatedAt: number;
  className?: string;
}

/** Says that the data on screen comes from the cache, while the device is offline or the refresh fails. */
export function StaleDataBanner({ error, updatedAt, className }: StaleDataBannerProps) {
  const isOffline = useIsOffline(error);
  const now = useNow();
  if (!isOffline && !error) return null;
  return (
    <View className={className}>
      {isOffline ? (
        <OfflineBanner updatedAt={updatedAt} />
      ) : (
        <Banner icon="alert-circle-outline" message={`Couldn’t refresh, updated ${formatDayAndTime(updatedAt, now)}`} />
      )}
    </View>
  );
}
