import { DAY_MS, HOUR_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { clusterPendingArticles } from '../../../backend/src/services/stories/clusterPendingArticles';
import { TEST_START_TIME } from '../../../backend/test/createTestServices';
import { renderRss, startTestOutlet } from '../../../backend/test/feedFixtures';
import { clearOutdatedNews } from './clearOutdatedNews';

it.each([
  { name: 'an hour', elapsedMs: HOUR_MS, expected: TEST_START_TIME },
  { name: 'three days', elapsedMs: 3 * DAY_MS, expected: TEST_START_TIME + 3 * DAY_MS },
])('gives the article its story again on a restart after $name', async ({ elapsedMs, expected }) => {
  const { services, poll, readArticles } = await startTestOutlet();
  async function ingestNews() {
    await clearOutdatedNews(services);
    await poll(renderRss({ title: 'Docks close', link: '/docks' }));
    await clusterPendingArticles(services);
    return readArticles();
  }
  const [{ storyId }] = await ingestNews();
  services.advanceTime(elapsedMs);
  expect(await ingestNews()).toMatchObject([{ storyId, publishedAt: expected }]);
});
