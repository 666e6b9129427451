import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RefreshControl } from '../ui/RefreshControl';
import { ScrollArea } from '../ui/Screen';
import { SkeletonCards } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { StaleDataBanner } from '../ui/StaleDataBanner';
import { ErrorPanel } from '../ui/StatePanel';

// FlashList would otherwise hold the first card in position and leave a newer one above the viewport.
const CONTENT_POSITION = { disabled: true };

interface ListQuery {
  data: unknown;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQuery;
  items: Item[];
  /** Completes "Loading …" and "Couldn’t load …". */
  contentName: string;
  emptyPanel: ReactElement;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
}

const CardSeparator = () => <View className="h-3" />;

/** A list of cards with its loading, empty, offline and error states. */
export function QueryList<Item>({ query, items, contentName, emptyPanel, getKey, renderCard }: QueryListProps<Item>) {
  // It follows the cards, because `items` may hold the device's own entries before the query has loaded.
  function renderFooter() {
    if (query.isFetchingNextPage) return <Spinner />;
    if (query.data !== undefined) return items.length === 0 ? emptyPanel : null;
    if (query.isFetching || !query.error) return <SkeletonCards label={`Loading ${contentName}`} />;
    return <ErrorPanel title={`Couldn’t load ${contentName}`} error={query.error} onRetry={query.refetch} />;
  }

  return (
    <ScrollArea>
      {(paddingBottom) => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderCard(item)}
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
          maintainVisibleContentPosition={CONTENT_POSITION}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            query.data !== undefined ? (
              <StaleDataBanner error={query.error} updatedAt={query.dataUpdatedAt} className="pb-3" />
            ) : null
          }
          ListFooterComponent={<View className={clsx(items.length > 0 && 'pt-3')}>{renderFooter()}</View>}
          refreshControl={<RefreshControl onRefresh={query.refetch} />}
          onEndReached={() => {
            if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
          }}
        />
      )}
    </ScrollArea>
  );
}
