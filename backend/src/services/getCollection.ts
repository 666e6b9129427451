import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

/** Types a collection without validating it: only this server and the security rules decide what it holds. */
export function getCollection<Document extends DocumentData>(firestore: Firestore, path: string) {
  return firestore.collection(path) as CollectionReference<Document, Document>;
}
