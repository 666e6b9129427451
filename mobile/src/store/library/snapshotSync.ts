import type { Story } from '@elsesaid/domain';
import { isOfflineError } from '../../api/apiError';
import { updateSavedStory } from '../../api/library';
import { fetchComparison, fetchStory, fetchStoryOutlets } from '../../api/stories';
import { createSerialRunner } from '../createSerialRunner';
import { getActiveUserId } from '../userStorage';
import { applyChanges } from './libraryChanges';
import { updateLibrary, useLibraryStore } from './libraryStore';
import { compareByNewestSave, createSavedStory, getSavedStories, moveSavedStory } from './savedStories';
import { readSnapshot, removeSnapshot, useSnapshotIndexStore, writeSnapshot } from './snapshotStorage';

// Android allows AsyncStorage 6 MB in all. Newer saves take these characters first; older ones lose their comparison
// at the first limit, and at the second keep only their row in the list.
const MAX_LENGTH_WITH_COMPARISONS = 2_500_000;
const MAX_TOTAL_LENGTH = 3_500_000;

const runSerially = createSerialRunner();

const getConfirmedSave = (storyId: string) => useLibraryStore.getState().confirmed.savedStories[storyId];

async function refreshSavedStory(userId: string, story: Story): Promise<void> {
  const savedStory = getConfirmedSave(story.id);
  if (!savedStory || (savedStory.headline === story.headline && savedStory.sourceCount === story.sourceCount)) return;
  const document = createSavedStory(userId, story, savedStory.savedAt);
  await updateSavedStory(document);
  if (getActiveUserId() !== userId || getConfirmedSave(story.id) !== savedStory) return;
  updateLibrary(({ confirmed }) => ({
    confirmed: applyChanges(confirmed, [{ collection: 'savedStories', id: story.id, document }]),
  }));
}

/** Resolves to null on failure, so that the free part is still stored, unless that would erase a stored comparison. */
function fetchOptionalComparison(storyId: string) {
  return fetchComparison(storyId).catch((error: unknown) => {
    if (useSnapshotIndexStore.getState()[storyId]?.includesComparison) throw error;
    return null;
  });
}

async function refreshSnapshot(userId: string, storyId: string, includesComparison: boolean): Promise<void> {
  const fetchedAt = Date.now();
  const lookup = await fetchStory(storyId);
  if (getActiveUserId() !== userId || lookup.status === 'unknown') return;
  if (lookup.status === 'withdrawn') {
    return writeSnapshot(userId, storyId, { story: null, outlets: null, comparison: null, fetchedAt });
  }
  const { story } = lookup;
  if (story.id !== storyId) return moveSavedStory(storyId, story);

  const [outlets, comparison] = await Promise.all([
    fetchStoryOutlets(storyId),
    includesComparison ? fetchOptionalComparison(storyId) : null,
  ]);
  await writeSnapshot(userId, storyId, { story, outlets, comparison, fetchedAt });
  await refreshSavedStory(userId, story);
}

async function removeComparison(userId: string, storyId: string): Promise<void> {
  const entry = useSnapshotIndexStore.getState()[storyId];
  const snapshot = entry?.includesComparison ? await readSnapshot(userId, storyId) : null;
  if (snapshot) await writeSnapshot(userId, storyId, { ...snapshot, comparison: null }, entry?.staleAt);
}

async function updateSnapshots(userId: string, hasProAccess: boolean): Promise<void> {
  for (const storyId of Object.keys(useSnapshotIndexStore.getState())) {
    // A snapshot outlives an unconfirmed removal, so that Undo works offline.
    if (!getSavedStories()[storyId] && !getConfirmedSave(storyId)) await removeSnapshot(userId, storyId);
  }

  let totalLength = 0;
  let isReachable = true;
  for (const { storyId } of Object.values(getSavedStories()).sort(compareByNewestSave)) {
    if (getActiveUserId() !== userId) return;
    const entry = useSnapshotIndexStore.getState()[storyId];
    if (totalLength >= MAX_TOTAL_LENGTH) {
      if (entry) await removeSnapshot(userId, storyId);
      continue;
    }
    const includesComparison = hasProAccess && totalLength < MAX_LENGTH_WITH_COMPARISONS;
    if (!includesComparison) await removeComparison(userId, storyId);
    const isStale = !entry || entry.staleAt <= Date.now() || (includesComparison && !entry.includesComparison);
    if (isStale && isReachable) {
      // A failure keeps the stored snapshot, which stays stale and is tried again by the next sync.
      await refreshSnapshot(userId, storyId, includesComparison).catch((error: unknown) => {
        isReachable = !isOfflineError(error);
      });
    }
    totalLength += useSnapshotIndexStore.getState()[storyId]?.length ?? 0;
  }
}

let latestRequestId = 0;

/** Brings the offline copy of each saved story up to date, and follows merges. A later call supersedes a queued one. */
export function syncSnapshots(userId: string, hasProAccess: boolean): Promise<void> {
  const requestId = ++latestRequestId;
  return runSerially(async () => {
    if (requestId === latestRequestId && getActiveUserId() === userId) await updateSnapshots(userId, hasProAccess);
  });
}
