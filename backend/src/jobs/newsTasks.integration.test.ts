// These tests run the task functions from feed to alert, with a queue that the test drains.
import { expect, it } from 'vitest';
import { renderPage } from '../../test/articlePageFixtures';
import { createTestServices } from '../../test/createTestServices';
import { renderRss } from '../../test/feedFixtures';
import { storeUser } from '../../test/fixtures';
import { respondWith, startTestWebServer } from '../../test/startTestWebServer';
import { LEAK_TITLES, listDocuments } from '../../test/storeClusteredStory';
import { builtInAnalyzer } from '../pipeline/analysis/builtInAnalyzer';
import { readComparison } from '../services/analysis/readComparison';
import { scheduleFeedPolls } from '../services/feeds/pollFeed';
import { seedOutlets } from '../services/outlets/seedOutlets';
import { createAlertJobs } from './alertJobs';
import { createAnalysisJobs } from './analysisJobs';
import { createFeedJobs } from './feedJobs';
import { createStoryJobs } from './storyJobs';

const RESULT_COLLECTIONS = ['articles', 'stories', 'storyOutlets', 'storyRecords', 'analyses', 'users/ada/alertLogs'];
const TOPIC = { id: 'ammonia', name: 'Ammonia', category: 'world', aliases: ['ammonia'] };

/** Serves one report of the same event from each of four outlets. */
async function startOutlets() {
  const server = await startTestWebServer();
  const outlets = LEAK_TITLES.map((title, index) => {
    server.routes[`/feed${index}`] = renderRss({ title, link: `/leak${index}` });
    server.routes[`/leak${index}`] = renderPage();
    const feeds = [{ url: `${server.origin}/feed${index}`, category: 'world' }];
    return { id: `outlet${index}`, name: `Outlet ${index}`, domains: ['127.0.0.1'], isFullTextAllowed: true, feeds };
  });
  return { ...server, outlets };
}

/** Polls the outlets on an empty project, and delivers each task `deliveryCount` times until none is left. */
async function runTasks({ outlets, webClient }, deliveryCount) {
  const sentAlerts = [];
  async function sendPush(devices, message) {
    sentAlerts.push({ devices, message });
    return { deadTokens: [], retryableTokens: [] };
  }
  const services = createTestServices({ webClient, analyzer: builtInAnalyzer, pushSender: { sendPush } });
  await seedOutlets(services, outlets);
  await storeUser(services, { pushToken: 'token', pushPlatform: 'android', notifyFollowed: true });
  await services.firestore.doc(`topics/${TOPIC.id}`).set(TOPIC);
  await services.firestore.doc(`users/ada/follows/${TOPIC.id}`).set({ userId: 'ada', topicId: TOPIC.id });

  const jobFactories = [createFeedJobs, createStoryJobs, createAnalysisJobs, createAlertJobs];
  const jobs = Object.assign({}, ...jobFactories.map((createJobs) => createJobs(() => services)));
  await scheduleFeedPolls(services);
  // The array iterator also visits the tasks that are enqueued during the loop.
  for (const { name, payload } of services.enqueuedTasks) {
    for (let index = 0; index < deliveryCount; index++) await jobs[name].run({ data: payload });
  }
  return { services, sentAlerts };
}

async function readResult({ services, sentAlerts }) {
  const entries = await Promise.all(
    RESULT_COLLECTIONS.map(async (path) => [path, await listDocuments(services, path)]),
  );
  return { ...Object.fromEntries(entries), sentAlerts };
}

it('stores and sends the same when every task is delivered twice', async () => {
  const server = await startOutlets();
  const expected = await readResult(await runTasks(server, 1));
  expect(expected).toMatchObject({ stories: [{ sourceCount: 4, status: 'analysed' }], sentAlerts: [{}] });
  expect(await readResult(await runTasks(server, 2))).toEqual(expected);
}, 60_000);

it('shows no link that redirects to a private address', async () => {
  const server = await startOutlets();
  const privateServer = await startTestWebServer();
  server.routes['/leak1'] = respondWith(302, { location: privateServer.origin.replace('127.0.0.1', 'localhost') });
  const { services } = await runTasks(server, 1);

  const [story] = await listDocuments(services, 'stories');
  const shownData = [await listDocuments(services, 'storyOutlets'), await readComparison(services, story.id)];
  expect(story).toMatchObject({ sourceCount: 3, status: 'analysed' });
  expect(JSON.stringify(shownData)).not.toContain('/leak1');
}, 60_000);
