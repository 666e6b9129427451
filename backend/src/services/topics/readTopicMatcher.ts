import { createTopicMatcher, type TopicMatcher } from '../../pipeline/clustering/createTopicMatcher';
import type { ServerServices } from '../../serverServices';
import { getTopics } from '../collections';

export async function readTopicMatcher({ firestore }: Pick<ServerServices, 'firestore'>): Promise<TopicMatcher> {
  const { docs } = await getTopics(firestore).get();
  return createTopicMatcher(docs.map((snapshot) => snapshot.data()));
}
