import { HOUR_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { getArticles } from '../collections';

/** Counts the articles first seen in each of the last `hourCount` clock hours, oldest first. */
export function countArticlesPerHour(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  hourCount: number,
): Promise<{ startsAt: number; count: number }[]> {
  const firstHour = Math.floor(getCurrentTime() / HOUR_MS) - hourCount + 1;
  const counts = Array.from({ length: hourCount }, async (_, index) => {
    const startsAt = (firstHour + index) * HOUR_MS;
    const snapshot = await getArticles(firestore)
      .where('firstSeenAt', '>=', startsAt)
      .where('firstSeenAt', '<', startsAt + HOUR_MS)
      .count()
      .get();
    return { startsAt, count: snapshot.data().count };
  });
  return Promise.all(counts);
}
