import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';

/** Returns the documents that exist, in the order of `ids`. */
export async function readDocuments<Document extends DocumentData>(
  collection: CollectionReference<Document, Document>,
  ids: string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  const snapshots = await collection.firestore.getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data() as Document);
}
