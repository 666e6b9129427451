import { DAY_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../../backend/src/serverServices';
import { getArticles } from '../../../backend/src/services/collections';
import { getFeeds, NO_VALIDATORS } from '../../../backend/src/services/feeds/feedDocuments';

const MAX_NEWS_AGE_MS = DAY_MS;
const NEWS_COLLECTIONS = [
  'analyses',
  'articleTexts',
  'clusterIndex',
  'clusterIndexSegments',
  'stories',
  'storyOutlets',
  'storyRecords',
  'widgetFeed',
  'articles',
];

/**
 * Deletes the stored news when none of it is recent, so that the next poll ingests the samples with today's times.
 * Article and story ids derive from the samples' URLs, so saved stories and campaigns still find their story.
 */
export async function clearOutdatedNews({
  firestore,
  getCurrentTime,
}: Pick<ServerServices, 'firestore' | 'getCurrentTime'>): Promise<boolean> {
  const [newestArticle] = (await getArticles(firestore).orderBy('firstSeenAt', 'desc').limit(1).get()).docs;
  if (!newestArticle || getCurrentTime() - newestArticle.data().firstSeenAt < MAX_NEWS_AGE_MS) return false;
  const feeds = await getFeeds(firestore).listDocuments();
  await Promise.all(feeds.map((feed) => feed.update({ validators: NO_VALIDATORS, knownItems: [] })));
  for (const name of NEWS_COLLECTIONS) await firestore.recursiveDelete(firestore.collection(name));
  return true;
}
