import { expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { storeStory, storeUser } from '../../../test/fixtures';
import { getReports, reportProblem, REPORTS_PER_USER } from './reportProblem';

const INPUT = { storyId: 'story1', kind: 'quote', note: 'The speaker is wrong.' };

async function createServicesWithStory() {
  const services = createTestServices();
  await Promise.all([storeUser(services), storeStory(services)]);
  return services;
}

it('stores the report without the reader’s identity', async () => {
  const services = await createServicesWithStory();
  await reportProblem(services, 'ada', INPUT);
  const [report] = (await getReports(services.firestore).get()).docs;
  expect(report.data()).toEqual({
    ...INPUT,
    id: report.id,
    sourceCount: 3,
    createdAt: services.getCurrentTime(),
    isResolved: false,
  });
});

it('limits reports per user', async () => {
  const services = await createServicesWithStory();
  for (let index = 0; index < REPORTS_PER_USER.maxCount; index++) await reportProblem(services, 'ada', INPUT);
  await expect(reportProblem(services, 'ada', INPUT)).rejects.toMatchObject({ code: 'resource-exhausted' });
});

it('refuses a deleted user', async () => {
  await expect(reportProblem(await createServicesWithStory(), 'deleted', INPUT)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('refuses an unknown story', async () => {
  const services = await createServicesWithStory();
  await expect(reportProblem(services, 'ada', { ...INPUT, storyId: 'unknown' })).rejects.toMatchObject({
    code: 'not-found',
  });
});
