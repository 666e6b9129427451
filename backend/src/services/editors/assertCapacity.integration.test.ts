import { expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { assertCapacity } from './assertCapacity';

it('refuses only once the collection has maxCount documents', async () => {
  const topics = createTestServices().firestore.collection('topics');
  await topics.add({});
  await expect(assertCapacity(topics, 2)).resolves.toBeUndefined();
  await expect(assertCapacity(topics, 1)).rejects.toThrow('limit');
});
