import { DAY_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { getStories, getTopics } from '../collections';

/** Sets each topic's `recentStoryCount` with a count query, which costs one read per 1,000 stories. */
export async function countTopicStories({
  firestore,
  getCurrentTime,
}: Pick<ServerServices, 'firestore' | 'getCurrentTime'>): Promise<void> {
  const countedAt = getCurrentTime();
  const recentStories = getStories(firestore)
    .where('isListed', '==', true)
    .where('updatedAt', '>=', countedAt - DAY_MS);
  const { docs } = await getTopics(firestore).select().get();
  const batch = firestore.batch();
  await Promise.all(
    docs.map(async ({ id, ref }) => {
      const snapshot = await recentStories.where('topicIds', 'array-contains', id).count().get();
      batch.update(ref, { recentStoryCount: snapshot.data().count, countedAt });
    }),
  );
  await batch.commit();
}
