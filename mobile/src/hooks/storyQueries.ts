import type { Story } from '@elsesaid/domain';
import { queryOptions } from '@tanstack/react-query';
import { fetchComparison, fetchStory, fetchStoryOutlets } from '../api/stories';
import { queryClient } from '../store/queryClient';

export const COMPARISON_QUERY_KEY = ['comparison'];

export function getStoryQuery(storyId: string) {
  return queryOptions({ queryKey: ['story', storyId], queryFn: () => fetchStory(storyId) });
}

export function getStoryOutletsQuery(storyId: string) {
  return queryOptions({ queryKey: ['storyOutlets', storyId], queryFn: () => fetchStoryOutlets(storyId) });
}

export function getComparisonQuery(storyId: string) {
  return queryOptions({ queryKey: [...COMPARISON_QUERY_KEY, storyId], queryFn: () => fetchComparison(storyId) });
}

/** Lets the Story screen draw its header from a card's copy of `story`, unless the cache holds a later one. */
export function seedStoryQuery(story: Story, fetchedAt: number): void {
  const { queryKey } = getStoryQuery(story.id);
  if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) >= fetchedAt) return;
  queryClient.setQueryData(queryKey, { status: 'found', story }, { updatedAt: fetchedAt });
  // The story may have been withdrawn or merged since the card was fetched.
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
