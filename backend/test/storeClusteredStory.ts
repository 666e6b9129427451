import { MINUTE_MS } from '@elsesaid/domain';
import { clusterPendingArticles } from '../src/services/stories/clusterPendingArticles';
import { resolveStory } from '../src/services/stories/resolveStory';
import { TEST_START_TIME } from './createTestServices';

export const LEAK_TITLES = [
  'Ammonia leak forces evacuation of Port Aldern docks',
  'Port Aldern docks evacuated after ammonia leak',
  'Hundreds evacuated as ammonia leaks at Port Aldern',
  'Ammonia leak at Port Aldern docks prompts overnight evacuation',
];

export const RATE_TITLES = [
  'Veland central bank raises interest rates to curb inflation',
  'Interest rates rise as Veland central bank fights inflation',
  'Inflation pushes Veland central bank to raise interest rates',
];

/** One pending article per title, a minute apart, from the outlets `outlet0`, `outlet1` and so on. */
export function createPendingArticles(idPrefix, titles, overrides = {}) {
  return titles.map((title, index) => ({
    id: `${idPrefix}${index}`,
    storyId: null,
    outletId: `outlet${index}`,
    outlet: `Outlet ${index}`,
    title,
    earlierTitles: [],
    url: `https://outlet${index}.example/${idPrefix}`,
    publishedAt: TEST_START_TIME - (titles.length - index) * MINUTE_MS,
    firstSeenAt: TEST_START_TIME,
    description: null,
    imageUrl: null,
    feedCategory: null,
    isPending: true,
    ...overrides,
  }));
}

export async function storeArticles({ firestore }, articles) {
  const batch = firestore.batch();
  for (const article of articles) batch.set(firestore.doc(`articles/${article.id}`), article);
  await batch.commit();
}

/** Stores and clusters `articles`, and returns the story of the first. */
export async function storeClusteredStory(services, articles = createPendingArticles('leak', LEAK_TITLES)) {
  await storeArticles(services, articles);
  await clusterPendingArticles(services);
  const article = await services.firestore.doc(`articles/${articles[0].id}`).get();
  return resolveStory(services, article.get('storyId'));
}

export async function listDocuments({ firestore }, path) {
  return (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

/** `[storyId, sourceCount]` for every story document, in the order of the ids. */
export async function listSourceCounts(services) {
  return (await listDocuments(services, 'stories')).map(({ id, sourceCount }) => [id, sourceCount]);
}
