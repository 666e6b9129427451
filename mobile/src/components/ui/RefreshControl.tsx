import { useState } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../theme/theme';

type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & { onRefresh: () => Promise<unknown> };

/** Spins from the user's pull until `onRefresh` settles, and never for a background fetch. */
export function RefreshControl({ onRefresh, ...props }: Props) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    // On Android the scroll view passes itself as `children`, with its `style`.
    <NativeRefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.secondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
