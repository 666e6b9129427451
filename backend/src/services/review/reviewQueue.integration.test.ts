import { expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { storeStory } from '../../../test/fixtures';
import { readReviewQueue, resolveReports } from './reviewQueue';

const storeReport = ({ firestore }, id, storyId) =>
  firestore
    .doc(`reports/${id}`)
    .set({ id, storyId, kind: 'other', note: '', createdAt: 1, sourceCount: 3, isResolved: false });

async function listQueue(services) {
  const { items } = await readReviewQueue(services);
  return items.map(({ story, reports }) => [story.id, ...reports.map(({ id }) => id).sort()]);
}

it('orders flagged and reported stories together, the widest-covered first', async () => {
  const services = createTestServices();
  await storeStory(services, { id: 'narrow', status: 'flagged', sourceCount: 3 });
  await storeStory(services, { id: 'wide', status: 'flagged', sourceCount: 9 });
  await storeStory(services, { id: 'reported', status: 'analysed', sourceCount: 5 });
  await storeStory(services, { id: 'untroubled', status: 'analysed', sourceCount: 20 });
  await storeReport(services, 'report1', 'reported');
  expect(await listQueue(services)).toEqual([['wide'], ['reported', 'report1'], ['narrow']]);
});

it('lists the reports of a merged story under the story that absorbed it', async () => {
  const services = createTestServices();
  await storeStory(services, { id: 'source', status: 'flagged', isListed: false, mergedIntoId: 'target' });
  await storeStory(services, { id: 'target' });
  await Promise.all([storeReport(services, 'report1', 'source'), storeReport(services, 'report2', 'target')]);
  expect(await listQueue(services)).toEqual([['target', 'report1', 'report2']]);
});

it('leaves open a report that the editor did not name', async () => {
  const services = createTestServices();
  const { id } = await storeStory(services);
  await Promise.all([storeReport(services, 'seen', id), storeReport(services, 'unseen', id)]);
  await resolveReports(services, ['seen', 'unknown']);
  expect(await listQueue(services)).toEqual([[id, 'unseen']]);
});
