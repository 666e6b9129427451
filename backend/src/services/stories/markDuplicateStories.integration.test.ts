import { HOUR_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import {
  createPendingArticles,
  LEAK_TITLES,
  listDocuments,
  RATE_TITLES,
  storeClusteredStory,
} from '../../../test/storeClusteredStory';
import { hideStory } from './editStories';

/** The stories `leak0` and `rate0` start together, and `leak0` ranks higher by its fourth source. */
async function storeEarlierStories(services) {
  const overrides = { publishedAt: TEST_START_TIME - 49 * HOUR_MS };
  await storeClusteredStory(services, createPendingArticles('leak', LEAK_TITLES, overrides));
  await storeClusteredStory(services, createPendingArticles('rate', RATE_TITLES, overrides));
}

const storeLaterLeakStory = (services) => storeClusteredStory(services, createPendingArticles('later', LEAK_TITLES));

async function listFeedIds(services) {
  const stories = (await listDocuments(services, 'stories')).filter(({ isListed }) => isListed);
  return stories.sort((a, b) => b.rankScore - a.rankScore).map(({ id }) => id);
}

it('moves an earlier story down the Feed when a later one on its event ranks higher', async () => {
  const services = createTestServices();
  await storeEarlierStories(services);
  await storeLaterLeakStory(services);
  expect(await listFeedIds(services)).toEqual(['later0', 'rate0', 'leak0']);
});

it('keeps the rank of a story whose duplicate is hidden', async () => {
  const services = createTestServices();
  await hideStory(services, (await storeLaterLeakStory(services)).id);
  await storeEarlierStories(services);
  expect(await listFeedIds(services)).toEqual(['leak0', 'rate0']);
});
