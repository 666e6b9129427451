import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner, OfflineBanner } from '../ui/Banner';

interface StaleDataBannerProps {
  query: { error: unknown; dataUpdatedAt: number };
  className?: string;
}

/** Says why the cached data of `query` may be out of date, and renders nothing when it is current. */
export function StaleDataBanner({ query, className }: StaleDataBannerProps) {
  const isOffline = useIsOffline(query.error);
  if (!isOffline && !query.error) return null;
  return (
    <View className={className}>
      {isOffline ? (
        <OfflineBanner updatedAt={query.dataUpdatedAt || null} />
      ) : (
        <Banner icon="alert-circle-outline" message="Couldn’t refresh. Pull down to try again." />
      )}
    </View>
  );
}
