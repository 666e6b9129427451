import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { moveSavedStory } from '../store/library/savedStories';
import { readSnapshot } from '../store/library/snapshotStorage';
import { queryClient } from '../store/queryClient';
import { useUserId } from '../store/sessionStore';
import { getActiveUserId } from '../store/userStorage';
import { getComparisonQuery, getStoryOutletsQuery, getStoryQuery } from './storyQueries';
import { useHasProAccess } from './useCurrentUser';

async function restoreSnapshot(userId: string, storyId: string, hasProAccess: boolean): Promise<void> {
  const snapshot = await readSnapshot(userId, storyId);
  if (!snapshot || getActiveUserId() !== userId) return;
  const { story, outlets, comparison, fetchedAt } = snapshot;
  function seedQuery({ queryKey }: { queryKey: QueryKey }, data: object | null) {
    const cachedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (data && cachedAt < fetchedAt) queryClient.setQueryData(queryKey, data, { updatedAt: fetchedAt });
  }
  seedQuery(getStoryOutletsQuery(storyId), outlets);
  seedQuery(getComparisonQuery(storyId), hasProAccess ? comparison : null);
  seedQuery(getStoryQuery(storyId), story ? { status: 'found', story } : { status: 'withdrawn' });
}

/** Fills the story's queries from its offline copy if it is saved, and moves that save when the story was merged. */
export function useSavedStoryContent(storyId: string): void {
  const userId = useUserId();
  const hasProAccess = useHasProAccess();
  useEffect(() => {
    // Without the copy, the queries still load from the server.
    restoreSnapshot(userId, storyId, hasProAccess).catch(() => undefined);
  }, [userId, storyId, hasProAccess]);

  const { data: lookup } = useQuery({ ...getStoryQuery(storyId), enabled: false });
  useEffect(() => {
    if (lookup?.status === 'found') moveSavedStory(storyId, lookup.story);
  }, [storyId, lookup]);
}
