import type { Topic } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { getTopics } from '../collections';

/** Creates or changes a topic. Its aliases apply to each story from that story's next change. */
export async function saveTopic(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  { id, name, category, aliases }: Pick<Topic, 'id' | 'name' | 'category' | 'aliases'>,
): Promise<void> {
  const reference = getTopics(firestore).doc(id);
  await firestore.runTransaction(async (transaction) => {
    const { recentStoryCount = 0, countedAt = getCurrentTime() } = (await transaction.get(reference)).data() ?? {};
    transaction.set(reference, { id, name, category, aliases, recentStoryCount, countedAt });
  });
}
