import { describe, expect, it, vi } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { findOrCreateUser } from '../users/findOrCreateUser';
import { deleteAccount, finishInterruptedDeletions } from './deleteAccount';

vi.mock('firebase-functions/logger');

async function createAccount(services, email) {
  const { id } = await findOrCreateUser(services, email);
  const { firestore } = services;
  await firestore.doc(`users/${id}/savedStories/story1`).set({ storyId: 'story1' });
  await firestore.doc(`users/${id}/follows/energy`).set({ topicId: 'energy' });
  await firestore.doc(`users/${id}/counters/follows`).set({ count: 1 });
  await firestore.doc(`users/${id}/activities/campaign1`).set({ state: 'sent' });
  await firestore.doc('campaigns/campaign1').set({ participantCount: 5 });
  return id;
}

async function listRootCollectionIds({ firestore }) {
  return (await firestore.listCollections()).map(({ id }) => id).sort();
}

async function interruptDeletion(services, userId) {
  vi.spyOn(services.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Outage'));
  await deleteAccount(services, userId);
}

describe('deleteAccount', () => {
  it('leaves no document of the user', async () => {
    const services = createTestServices();
    await deleteAccount(services, await createAccount(services, 'ada@example.test'));
    expect(await listRootCollectionIds(services)).toEqual(['campaigns']);
  });

  it('deletes the Auth user', async () => {
    const services = createTestServices();
    const userId = await createAccount(services, 'ada@example.test');
    await deleteAccount(services, userId);
    await expect(services.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it("keeps another user's data", async () => {
    const services = createTestServices();
    const otherUserId = await createAccount(services, 'bob@example.test');
    await deleteAccount(services, await createAccount(services, 'ada@example.test'));
    expect((await services.firestore.collection(`users/${otherUserId}/follows`).get()).size).toBe(1);
  });

  it('lowers a participant count once when it is interrupted and repeated', async () => {
    const services = createTestServices();
    const userId = await createAccount(services, 'ada@example.test');
    await interruptDeletion(services, userId);
    await deleteAccount(services, userId);
    await deleteAccount(services, userId);
    expect((await services.firestore.doc('campaigns/campaign1').get()).get('participantCount')).toBe(4);
  });
});

describe('finishInterruptedDeletions', () => {
  it('removes what an interrupted deletion left', async () => {
    const services = createTestServices();
    await interruptDeletion(services, await createAccount(services, 'ada@example.test'));
    expect(await listRootCollectionIds(services)).toEqual(['accountDeletions', 'campaigns', 'users']);
    await finishInterruptedDeletions(services);
    expect(await listRootCollectionIds(services)).toEqual(['campaigns']);
  });

  it('keeps a new account that has the same address', async () => {
    const services = createTestServices();
    await interruptDeletion(services, await createAccount(services, 'ada@example.test'));
    const newUser = await findOrCreateUser(services, 'ada@example.test');
    await finishInterruptedDeletions(services);
    expect((await services.firestore.doc(`users/${newUser.id}`).get()).exists).toBe(true);
  });
});
