import type { CollectionReference } from 'firebase-admin/firestore';

/** Reads `storyId` and then each story that it was merged into. Merges form no cycle: a target is never a merged story. */
export async function followMerges<Document extends { mergedIntoId: string | null }>(
  collection: CollectionReference<Document, Document>,
  storyId: string,
): Promise<Document | null> {
  const document = (await collection.doc(storyId).get()).data();
  if (!document) return null;
  return document.mergedIntoId === null ? document : followMerges(collection, document.mergedIntoId);
}
