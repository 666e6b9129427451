import type { Story } from '@elsesaid/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { type FeedFilter, fetchFeedPage } from '../api/feed';
import type { FeedPage } from '../api/mergeFeedResults';
import { getServices } from '../platform/services';
import { queryClient } from '../store/queryClient';

export type { FeedFilter };

interface FetchedPage {
  page: FeedPage | undefined;
  fetchedAt: number;
}

async function fetchFirstPage(filter: FeedFilter): Promise<FeedPage> {
  const page = await fetchFeedPage(filter, null);
  if (filter.kind === 'all') void getServices().widgets.refresh();
  return page;
}

/** The pages that continue one fetch of the first page. They load only on request and are never fetched again. */
function useLaterPages(filter: FeedFilter, { page, fetchedAt }: FetchedPage) {
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: ['laterFeedPages', filter],
      predicate: ({ queryKey }) => queryKey.at(-1) !== fetchedAt,
    });
  }, [filter, fetchedAt]);

  return useInfiniteQuery({
    queryKey: ['laterFeedPages', filter, fetchedAt],
    queryFn: ({ pageParam }) => fetchFeedPage(filter, pageParam),
    initialPageParam: page?.nextCursor ?? null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: false,
  });
}

/** A story whose rank fell between two fetches is on both pages, and keeps its first position. */
function joinPages(pages: FeedPage[]): Story[] {
  return [...new Map(pages.flatMap((page) => page.stories).map((story) => [story.id, story])).values()];
}

/** The Feed for `filter`. While the list is scrolled, a background refresh is held back so that no card moves. */
export function useStoryFeed(filter: FeedFilter) {
  const firstPageQuery = useQuery({
    queryKey: ['feed', filter],
    queryFn: () => fetchFirstPage(filter),
    // Every refresh discards the later pages, and FlashList asks for them again only when its data is a new array.
    structuralSharing: false,
    meta: { isPinned: filter.kind !== 'following' },
  });
  const latest = { page: firstPageQuery.data, fetchedAt: firstPageQuery.dataUpdatedAt };
  const [held, setHeld] = useState<FetchedPage | null>(null);
  const shown = held?.page ? held : latest;

  const laterPagesQuery = useLaterPages(filter, shown);
  const laterPages = laterPagesQuery.data?.pages;
  const stories = useMemo(() => shown.page && joinPages([shown.page, ...(laterPages ?? [])]), [shown.page, laterPages]);
  const hasMore = Boolean((laterPages?.at(-1) ?? shown.page)?.nextCursor);

  return {
    stories,
    fetchedAt: shown.fetchedAt,
    error: firstPageQuery.error,
    refresh: () => firstPageQuery.refetch(),
    hasNewStories:
      shown !== latest && Boolean(latest.page?.stories.some(({ id }) => !stories?.some((story) => story.id === id))),
    setIsScrolled: (isScrolled: boolean) => setHeld((current) => (isScrolled ? (current ?? latest) : null)),
    hasMore,
    hasLoadMoreFailed: laterPagesQuery.isError && !laterPagesQuery.isFetching,
    loadMore() {
      if (hasMore) void laterPagesQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
