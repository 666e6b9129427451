import type { ServerServices } from '../../serverServices';
import { getTopics } from '../collections';
import { TOPIC_CATALOGUE } from './topicCatalogue';

/** Stores each catalogue topic that is missing, and leaves the stored ones as editors made them. */
export async function seedTopics({
  firestore,
  getCurrentTime,
}: Pick<ServerServices, 'firestore' | 'getCurrentTime'>): Promise<void> {
  const topics = getTopics(firestore);
  await firestore.runTransaction(async (transaction) => {
    const storedIds = new Set((await transaction.get(topics.select())).docs.map(({ id }) => id));
    for (const topic of TOPIC_CATALOGUE.filter(({ id }) => !storedIds.has(id))) {
      transaction.create(topics.doc(topic.id), { ...topic, recentStoryCount: 0, countedAt: getCurrentTime() });
    }
  });
}
