import {
  followSchema,
  type Library,
  LIBRARY_LIMITS,
  type LibraryChange,
  libraryCounterSchema,
  type SavedStory,
  savedStorySchema,
} from '@elsesaid/domain';
import { collection, doc, getDoc, increment, updateDoc, writeBatch } from 'firebase/firestore/lite';
import { hasErrorCode } from './apiError';
import { awaitRequest, getDatabase, readDocument, readDocuments } from './client';

export type ChangeOutcome = 'applied' | 'limitReached' | 'refused';

export async function fetchLibrary(userId: string): Promise<Library> {
  const [savedStories, follows] = await Promise.all([
    readDocuments(collection(getDatabase(), `users/${userId}/savedStories`), savedStorySchema),
    readDocuments(collection(getDatabase(), `users/${userId}/follows`), followSchema),
  ]);
  return {
    savedStories: Object.fromEntries(savedStories.map((savedStory) => [savedStory.storyId, savedStory])),
    follows: Object.fromEntries(follows.map((follow) => [follow.topicId, follow])),
  };
}

/** Idempotent. Rejects only for a failure that a later attempt may not meet. */
export async function sendLibraryChange(userId: string, change: LibraryChange): Promise<ChangeOutcome> {
  const reference = doc(getDatabase(), `users/${userId}/${change.collection}/${change.id}`);
  const counterPath = `users/${userId}/counters/${change.collection}`;
  const batch = writeBatch(getDatabase());
  if (change.document) batch.set(reference, change.document);
  else batch.delete(reference);
  const counter = { count: increment(change.document ? 1 : -1), lastChangedId: change.id };
  batch.set(doc(getDatabase(), counterPath), counter, { merge: true });
  try {
    await awaitRequest(batch.commit());
    return 'applied';
  } catch (error) {
    if (hasErrorCode(error, 'invalid-argument')) return 'refused';
    if (!hasErrorCode(error, 'permission-denied')) throw error;
  }

  // The rules give the same error for a repeated change, a full collection and an invalid document.
  const exists = (await awaitRequest(getDoc(reference))).exists();
  if (exists === (change.document !== null)) return 'applied';
  const count = (await readDocument(counterPath, libraryCounterSchema))?.count ?? 0;
  return change.document && count >= LIBRARY_LIMITS[change.collection] ? 'limitReached' : 'refused';
}

/** Rejects if the story is no longer saved, so it cannot undo a removal on another device. */
export async function updateSavedStory({ userId, storyId, headline, sourceCount, snapshotAt }: SavedStory) {
  const reference = doc(getDatabase(), `users/${userId}/savedStories/${storyId}`);
  await awaitRequest(updateDoc(reference, { headline, sourceCount, snapshotAt }));
}
