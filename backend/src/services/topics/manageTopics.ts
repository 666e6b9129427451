import { splitSearchWords, type Topic, type TopicInput } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getTopics } from '../collections';
import { assertCapacity, MAX_DOCUMENT_COUNTS } from '../editors/assertCapacity';
import { saveTopic } from './saveTopic';

const normalizeName = (name: string) => splitSearchWords(name).join(' ');

export async function listTopics({ firestore }: Pick<ServerServices, 'firestore'>): Promise<Topic[]> {
  const { docs } = await getTopics(firestore).orderBy('name').get();
  return docs.map((snapshot) => snapshot.data());
}

/** Adds or edits a topic, and refuses a name that another topic has. */
export async function editTopic(
  services: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  input: TopicInput,
): Promise<void> {
  const collection = getTopics(services.firestore);
  const topics = await listTopics(services);
  if (input.id === null) await assertCapacity(collection, MAX_DOCUMENT_COUNTS.topics);
  else if (!topics.some(({ id }) => id === input.id)) throw new RefusalError('not-found', 'This topic does not exist');
  if (topics.some(({ id, name }) => id !== input.id && normalizeName(name) === normalizeName(input.name))) {
    throw new RefusalError('already-exists', 'Another topic has this name', { field: 'name' });
  }
  await saveTopic(services, { ...input, id: input.id ?? collection.doc().id });
}
