import { HOUR_MS, type HourlyCount } from '@elsesaid/domain';
import type { Query } from 'firebase-admin/firestore';

export const countDocuments = async (query: Query) => (await query.count().get()).data().count;

/** Counts the documents whose `firstSeenAt` is in each of the `hourCount` clock hours up to `now`, oldest first. */
export function countPerHour(collection: Query, now: number, hourCount: number): Promise<HourlyCount[]> {
  const firstHour = Math.floor(now / HOUR_MS) - hourCount + 1;
  const counts = Array.from({ length: hourCount }, async (_, index) => {
    const startsAt = (firstHour + index) * HOUR_MS;
    const query = collection.where('firstSeenAt', '>=', startsAt).where('firstSeenAt', '<', startsAt + HOUR_MS);
    return { startsAt, count: await countDocuments(query) };
  });
  return Promise.all(counts);
}
