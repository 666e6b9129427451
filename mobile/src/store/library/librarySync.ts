import { LIBRARY_LIMITS, type LibraryChange, MAX_FOLLOW_COUNT, MAX_SAVED_STORY_COUNT } from '@elsesaid/domain';
import { fetchLibrary, sendLibraryChange } from '../../api/library';
import { createSerialRunner } from '../createSerialRunner';
import { showToast } from '../toastStore';
import { getActiveUserId } from '../userStorage';
import { appendChange, applyChanges } from './libraryChanges';
import { updateLibrary, useLibraryStore } from './libraryStore';

const LIMIT_MESSAGES = {
  savedStories: `Limit reached. You can save up to ${MAX_SAVED_STORY_COUNT} stories.`,
  follows: `Limit reached. You can follow up to ${MAX_FOLLOW_COUNT} topics.`,
};
const REFUSAL_MESSAGES = {
  savedStories: 'A change to your saved stories didn’t go through, so we undid it.',
  follows: 'A change to your topics didn’t go through, so we undid it.',
};

// Sending and fetching never overlap, so a fetched library cannot predate a confirmed change.
const runSerially = createSerialRunner();

async function sendPendingChanges(userId: string): Promise<void> {
  while (getActiveUserId() === userId) {
    const [change] = useLibraryStore.getState().pendingChanges;
    if (!change) return;
    const outcome = await sendLibraryChange(userId, change);
    if (getActiveUserId() !== userId) return;

    updateLibrary(({ confirmed, pendingChanges }) => ({
      confirmed: outcome === 'applied' ? applyChanges(confirmed, [change]) : confirmed,
      pendingChanges: pendingChanges.filter((other) => other !== change),
    }));
    if (outcome === 'limitReached') showToast({ message: LIMIT_MESSAGES[change.collection] });
    if (outcome === 'refused') showToast({ message: REFUSAL_MESSAGES[change.collection] });
  }
}

let queuedFlush: Promise<void> | null = null;

/** Sends the pending changes in order. It never rejects: what cannot be sent stays pending. */
export function flushLibrary(): Promise<void> {
  // Signing out awaits this, and must not wait behind a stalled fetch when there is nothing to send.
  if (useLibraryStore.getState().pendingChanges.length === 0) return Promise.resolve();
  // Calls share the flush that has not started yet, or each tap on a dead connection would add a timeout.
  queuedFlush ??= runSerially(async () => {
    queuedFlush = null;
    const userId = getActiveUserId();
    if (userId !== null) await sendPendingChanges(userId).catch(() => undefined);
  });
  return queuedFlush;
}

/** Sends the pending changes, then adopts the server's library. */
export function syncLibrary(userId: string): Promise<void> {
  return runSerially(async () => {
    await sendPendingChanges(userId);
    const confirmed = await fetchLibrary(userId);
    if (getActiveUserId() === userId) updateLibrary(() => ({ confirmed }));
  });
}

/** Applies `changes` at once and queues them for the server. Past a limit it applies none, and returns false. */
export function changeLibrary(...changes: LibraryChange[]): boolean {
  const library = applyChanges(useLibraryStore.getState().visible, changes);
  const excessChange = changes.find(
    ({ collection, document }) => document && Object.keys(library[collection]).length > LIBRARY_LIMITS[collection],
  );
  if (excessChange) {
    showToast({ message: LIMIT_MESSAGES[excessChange.collection] });
    return false;
  }
  updateLibrary(({ pendingChanges }) => ({ pendingChanges: changes.reduce(appendChange, pendingChanges) }));
  void flushLibrary();
  return true;
}
