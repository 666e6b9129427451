import { HOUR_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import { storeStory } from '../../../test/fixtures';
import { readOverview } from './readOverview';

it('counts each story in the hour in which it was first seen', async () => {
  const services = createTestServices();
  await storeStory(services, { id: 'current', firstSeenAt: TEST_START_TIME });
  await storeStory(services, { id: 'earlier', firstSeenAt: TEST_START_TIME - HOUR_MS - 1 });
  const { storiesPerHour } = await readOverview(services);
  expect(storiesPerHour.slice(-3).map(({ count }) => count)).toEqual([1, 0, 1]);
});

it('lists a failing feed unless it or its outlet is paused', async () => {
  const services = createTestServices();
  const { firestore } = services;
  const storeFeed = (id, outletId, isPaused, consecutiveErrorCount) =>
    firestore.doc(`feeds/${id}`).set({ id, outletId, isPaused, health: { consecutiveErrorCount } });
  await Promise.all([
    firestore.doc('outlets/post').set({ id: 'post', name: 'Harbour Post', isPaused: false }),
    firestore.doc('outlets/wire').set({ id: 'wire', name: 'Northwire', isPaused: true }),
    storeFeed('failing', 'post', false, 2),
    storeFeed('healthy', 'post', false, 0),
    storeFeed('paused', 'post', true, 2),
    storeFeed('ofPausedOutlet', 'wire', false, 2),
  ]);
  expect((await readOverview(services)).failingFeeds).toMatchObject([{ id: 'failing', outletName: 'Harbour Post' }]);
});
