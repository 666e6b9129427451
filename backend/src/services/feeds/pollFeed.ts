import { type Feed, MINUTE_MS } from '@elsesaid/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { hasErrorCode } from '../../errors';
import { applyPollFailure, applyPollSuccess } from '../../pipeline/feeds/feedHealth';
import { FetchError } from '../../pipeline/feeds/fetchError';
import { findChangedItems, mergeKnownItems } from '../../pipeline/feeds/itemChanges';
import type { ServerServices } from '../../serverServices';
import { getOutlets } from '../collections';
import { loadOutlet } from '../outlets/loadOutlet';
import { type FeedDocument, getFeeds } from './feedDocuments';
import { fetchFeed } from './fetchFeed';
import { listFeeds } from './manageFeeds';
import { assertSomeOutletItem, selectOutletItems } from './selectOutletItems';
import { storeArticles } from './storeArticles';

// The delay lets the first clustering run take the articles of a whole poll round.
const CLUSTERING_DELAY_MS = MINUTE_MS;

type PollServices = Pick<ServerServices, 'firestore' | 'webClient' | 'taskQueue' | 'getCurrentTime'>;

function isFeedDue({ isPaused, health }: Feed, now: number): boolean {
  return !isPaused && (health.retryAt ?? now) <= now;
}

/** Stores the feed's new and retitled articles, and returns the changes to the feed's document. */
async function ingestFeed(services: PollServices, feed: FeedDocument): Promise<Partial<FeedDocument>> {
  const { firestore, webClient, taskQueue, getCurrentTime } = services;
  const { items, validators } = await fetchFeed(webClient, feed.url, feed.validators);
  const now = getCurrentTime();
  const changedItems = findChangedItems(items, feed.knownItems, now);
  if (changedItems.length === 0) return { validators, health: applyPollSuccess(feed.health, items, now) };

  const outlet = await loadOutlet(firestore, feed.outletId);
  assertSomeOutletItem(items, outlet);
  const outletItems = await selectOutletItems(webClient, changedItems, outlet);
  const articles = await storeArticles(firestore, outletItems, { outlet, feedCategory: feed.category, seenAt: now });
  if (articles.length > 0) await taskQueue.enqueue('clusterArticles', {}, { delayMs: CLUSTERING_DELAY_MS });
  return {
    validators,
    knownItems: mergeKnownItems(feed.knownItems, changedItems),
    // An undated item has a time only as an article.
    health: applyPollSuccess(feed.health, [...items, ...articles], now),
  };
}

/** Polls one feed. A failure of the feed goes into its health; only a failure of this server rejects. */
export async function pollFeed(services: PollServices, { feedId }: { feedId: string }): Promise<void> {
  const snapshot = await getFeeds(services.firestore).doc(feedId).get();
  const feed = snapshot.data();
  if (!feed || !isFeedDue(feed, services.getCurrentTime())) return;

  const changes = await ingestFeed(services, feed).catch((error: unknown) => {
    if (!(error instanceof FetchError)) throw error;
    return { health: applyPollFailure(feed.health, error, services.getCurrentTime()) };
  });
  try {
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    // An edit or an overlapping poll wrote first; the next poll repeats this one's work without duplicates.
    if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
  }
}

/** Enqueues one `pollFeed` task for each feed that is neither paused nor backing off. */
export async function scheduleFeedPolls({
  firestore,
  taskQueue,
  getCurrentTime,
}: Omit<PollServices, 'webClient'>): Promise<void> {
  const [feeds, pausedOutlets] = await Promise.all([
    listFeeds({ firestore }),
    getOutlets(firestore).where('isPaused', '==', true).select().get(),
  ]);
  const pausedOutletIds = new Set(pausedOutlets.docs.map(({ id }) => id));
  const dueFeeds = feeds.filter((feed) => isFeedDue(feed, getCurrentTime()) && !pausedOutletIds.has(feed.outletId));
  await Promise.all(dueFeeds.map(({ id }) => taskQueue.enqueue('pollFeed', { feedId: id })));
}
