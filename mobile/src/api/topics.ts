import { type Topic, topicSchema } from '@elsesaid/domain';
import { collection } from 'firebase/firestore/lite';
import { getDatabase, readDocuments } from './client';

export function fetchTopics(): Promise<Topic[]> {
  return readDocuments(collection(getDatabase(), 'topics'), topicSchema);
}
