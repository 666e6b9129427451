import { MIN_ANALYSIS_SOURCE_COUNT, MINUTE_MS } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type { ServerServices } from '../../backend/src/serverServices';
import { resumeDueAnalyses } from '../../backend/src/services/analysis/resumeDueAnalyses';
import { getArticles, getStories } from '../../backend/src/services/collections';
import { listFeeds } from '../../backend/src/services/feeds/manageFeeds';
import { pollFeed } from '../../backend/src/services/feeds/pollFeed';
import { countTopicStories } from '../../backend/src/services/topics/countTopicStories';
import { publishWidgetFeed } from '../../backend/src/services/widget/widgetFeed';
import { waitUntil } from './waitUntil';

const POLL_CONCURRENCY = 8;
const INGESTION_TIMEOUT_MS = 20 * MINUTE_MS;

// The tasks emulator ignores delays, so polling through it would analyse each story before its last outlets arrive.
async function pollFeedsWithoutTasks(services: ServerServices): Promise<void> {
  const pollServices = { ...services, taskQueue: { enqueue: async () => {} } };
  await pLimit(POLL_CONCURRENCY).map(await listFeeds(services), ({ id }) => pollFeed(pollServices, { feedId: id }));
}

async function isIngestionFinished(firestore: Firestore): Promise<boolean> {
  const pendingArticles = await getArticles(firestore).where('isPending', '==', true).limit(1).get();
  if (!pendingArticles.empty) return false;
  const unanalysedStories = await getStories(firestore)
    .where('isListed', '==', true)
    .where('status', '==', 'clustering')
    .where('sourceCount', '>=', MIN_ANALYSIS_SOURCE_COUNT)
    .limit(1)
    .get();
  return unanalysedStories.empty;
}

/** Polls every feed, and resolves when the functions have clustered and analysed the articles. */
export async function runFirstIngestion(services: ServerServices): Promise<void> {
  await pollFeedsWithoutTasks(services);
  // The sample outlets edit a headline between their first two fetches.
  await pollFeedsWithoutTasks(services);
  await services.taskQueue.enqueue('clusterArticles', {});
  await resumeDueAnalyses(services);
  await waitUntil('the stories are analysed', () => isIngestionFinished(services.firestore), INGESTION_TIMEOUT_MS);
  await Promise.all([countTopicStories(services), publishWidgetFeed(services)]);
}
