import { MAX_FOLLOW_COUNT, MAX_SAVED_STORY_COUNT } from '@elsesaid/domain';
import { increment } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createUserFixture } from '../fixtures';
import { createRulesEnvironment, isAllowed } from './rulesEnvironment';

const { clients, storeDocuments } = await createRulesEnvironment();

describe.each([
  {
    collection: 'savedStories',
    maxCount: MAX_SAVED_STORY_COUNT,
    createData: (storyId) => ({
      userId: 'ada',
      storyId,
      headline: 'Headline',
      sourceCount: 2,
      savedAt: 1,
      snapshotAt: 1,
    }),
  },
  {
    collection: 'follows',
    maxCount: MAX_FOLLOW_COUNT,
    createData: (topicId) => ({ userId: 'ada', topicId, createdAt: 1 }),
  },
])('$collection', ({ collection, maxCount, createData }) => {
  const counterPath = `users/ada/counters/${collection}`;
  const getPath = (id) => `users/ada/${collection}/${id}`;
  const storeCount = (count) =>
    storeDocuments({
      'users/ada': createUserFixture(),
      [counterPath]: { count, lastChangedId: 'stored' },
      [getPath('stored')]: createData('stored'),
    });
  const startBatch = (client, lastChangedId, change) =>
    client.batch().set(client.doc(counterPath), { count: increment(change), lastChangedId }, { merge: true });
  const addDocument = (client, id, data = createData(id)) =>
    startBatch(client, id, 1)
      .set(client.doc(getPath(id)), data)
      .commit();
  const { owner, otherUser, signedOut } = clients;

  it('lets the owner add the first document', async () => {
    await storeDocuments({ 'users/ada': createUserFixture() });
    expect(await isAllowed(addDocument(owner, 'new'))).toBe(true);
  });

  it.each([
    ['another user', otherUser],
    ['a signed-out client', signedOut],
  ])('refuses %s', async (_, client) => {
    await storeCount(1);
    expect(await isAllowed(addDocument(client, 'new'))).toBe(false);
  });

  it('refuses the token of a deleted user', async () => {
    expect(await isAllowed(addDocument(owner, 'new'))).toBe(false);
  });

  it('refuses an unknown field', async () => {
    await storeCount(1);
    expect(await isAllowed(addDocument(owner, 'new', { ...createData('new'), extra: true }))).toBe(false);
  });

  it(`stops at exactly ${maxCount} under concurrent writers`, async () => {
    await storeCount(maxCount - 2);
    const results = await Promise.all(['a', 'b', 'c', 'd'].map((id) => isAllowed(addDocument(owner, id))));
    expect(results.filter(Boolean)).toHaveLength(2);
  });

  it('lets the owner remove a document at the limit', async () => {
    await storeCount(maxCount);
    expect(
      await isAllowed(
        startBatch(owner, 'stored', -1)
          .delete(owner.doc(getPath('stored')))
          .commit(),
      ),
    ).toBe(true);
  });

  it('refuses a document without its count', async () => {
    await storeCount(1);
    expect(await isAllowed(owner.doc(getPath('new')).set(createData('new')))).toBe(false);
  });

  it('refuses two documents for one count', async () => {
    await storeCount(1);
    const batch = startBatch(owner, 'a', 1)
      .set(owner.doc(getPath('a')), createData('a'))
      .set(owner.doc(getPath('b')), createData('b'));
    expect(await isAllowed(batch.commit())).toBe(false);
  });

  it('refuses a lower count without a removal', async () => {
    await storeCount(maxCount);
    expect(await isAllowed(startBatch(owner, 'stored', -1).commit())).toBe(false);
  });
});
