import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RefreshControl } from '../ui/RefreshControl';
import { SkeletonCards } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { ErrorPanel } from '../ui/StatePanel';
import { StaleDataBanner } from './StaleDataBanner';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 24 };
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
  function renderEmptyContent() {
    if (query.data !== undefined) return emptyPanel;
    if (query.isFetching || !query.error) return <SkeletonCards label={`Loading ${contentName}`} />;
    return <ErrorPanel title={`Couldn’t load ${contentName}`} error={query.error} onRetry={query.refetch} />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={CONTENT_POSITION}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        query.data !== undefined || items.length > 0 ? <StaleDataBanner query={query} className="pb-3" /> : null
      }
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={<View className="pt-4">{query.isFetchingNextPage && <Spinner />}</View>}
      refreshControl={<RefreshControl onRefresh={query.refetch} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
      }}
    />
  );
}
