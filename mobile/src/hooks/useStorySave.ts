import type { Story } from '@elsesaid/domain';
import { useLibraryStore } from '../store/library/libraryStore';
import { addSavedStory, createSavedStory, removeSavedStory } from '../store/library/savedStories';
import { useSnapshotIndexStore, writeSnapshot } from '../store/library/snapshotStorage';
import { queryClient } from '../store/queryClient';
import { useUserId } from '../store/sessionStore';
import { getComparisonQuery, getStoryOutletsQuery } from './storyQueries';

/** Stores what the device already has, so that a story saved offline also opens offline. */
function writeCachedSnapshot(userId: string, story: Story): Promise<void> {
  const snapshot = {
    story,
    outlets: queryClient.getQueryData(getStoryOutletsQuery(story.id).queryKey) ?? null,
    comparison: queryClient.getQueryData(getComparisonQuery(story.id).queryKey) ?? null,
    // The parts are of unknown age, and none is older than the story's last update.
    fetchedAt: story.updatedAt,
  };
  return writeSnapshot(userId, story.id, snapshot, 0);
}

/** Re-renders its caller only when this story is saved or removed. */
export function useStorySave(story: Story) {
  const userId = useUserId();
  const isSaved = useLibraryStore((state) => state.visible.savedStories[story.id] !== undefined);
  function toggleSave() {
    if (isSaved) return removeSavedStory(story.id);
    const wasAdded = addSavedStory(createSavedStory(userId, story, Date.now()));
    // After a failed write the next sync fetches the snapshot.
    if (wasAdded && !useSnapshotIndexStore.getState()[story.id])
      writeCachedSnapshot(userId, story).catch(() => undefined);
  }
  return { isSaved, toggleSave };
}
