import { type Feed, feedSchema, type Overview } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getAnalysisRecords } from '../analysis/analysisRecord';
import { getArticles, getOutlets, getStories } from '../collections';
import { getFeeds } from '../feeds/feedDocuments';
import { getJobRuns } from '../jobRuns/jobRuns';
import { queryFlaggedStories, queryOpenReports } from '../review/reviewQueue';
import { readDocuments } from '../stories/readDocuments';
import { countDocuments, countPerHour } from './countPerHour';

const CHART_HOUR_COUNT = 24;
const MAX_FAILING_FEED_COUNT = 10;
const MAX_JOB_COUNT = 50;

async function readQueueLengths(firestore: Firestore) {
  const [flaggedStoryCount, openReportCount, pendingArticleCount, dueAnalysisCount] = await Promise.all([
    countDocuments(queryFlaggedStories(firestore)),
    countDocuments(queryOpenReports(firestore)),
    countDocuments(getArticles(firestore).where('isPending', '==', true)),
    countDocuments(getAnalysisRecords(firestore).where('isDue', '==', true)),
  ]);
  return { flaggedStoryCount, openReportCount, pendingArticleCount, dueAnalysisCount };
}

async function readFailingFeeds(firestore: Firestore) {
  const query = getFeeds(firestore)
    .where('isPaused', '==', false)
    .where('health.consecutiveErrorCount', '>', 0)
    .orderBy('health.consecutiveErrorCount', 'desc');
  const { docs } = await query.select(...Object.keys(feedSchema.shape)).get();
  const feeds = docs.map((snapshot) => snapshot.data() as Feed);
  const outlets = await readDocuments(getOutlets(firestore), [...new Set(feeds.map(({ outletId }) => outletId))]);
  const failingFeeds = feeds.flatMap((feed) => {
    const outlet = outlets.find(({ id }) => id === feed.outletId);
    return outlet && !outlet.isPaused ? [{ ...feed, outletName: outlet.name }] : [];
  });
  return { failingFeedCount: failingFeeds.length, failingFeeds: failingFeeds.slice(0, MAX_FAILING_FEED_COUNT) };
}

export async function readOverview({
  firestore,
  getCurrentTime,
}: Pick<ServerServices, 'firestore' | 'getCurrentTime'>): Promise<Overview> {
  const now = getCurrentTime();
  const [articlesPerHour, storiesPerHour, queueLengths, failingFeeds, jobRuns] = await Promise.all([
    countPerHour(getArticles(firestore), now, CHART_HOUR_COUNT),
    countPerHour(getStories(firestore), now, CHART_HOUR_COUNT),
    readQueueLengths(firestore),
    readFailingFeeds(firestore),
    getJobRuns(firestore).limit(MAX_JOB_COUNT).get(),
  ]);
  return {
    articlesPerHour,
    storiesPerHour,
    ...queueLengths,
    ...failingFeeds,
    jobRuns: jobRuns.docs.map((snapshot) => snapshot.data()),
  };
}
