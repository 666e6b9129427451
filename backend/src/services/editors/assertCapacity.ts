import type { CollectionReference } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';

/** The console lists these collections whole, so editors cannot grow them past these sizes. */
export const MAX_DOCUMENT_COUNTS = { outlets: 500, feeds: 2000, topics: 500 };

export async function assertCapacity(collection: CollectionReference, maxCount: number): Promise<void> {
  const { count } = (await collection.count().get()).data();
  if (count >= maxCount) throw new RefusalError('failed-precondition', `The limit is ${maxCount} ${collection.id}.`);
}
