import { DAY_MS, HOUR_MS } from '@elsesaid/domain';
import { DocumentSnapshot, GrpcStatus, WriteBatch } from 'firebase-admin/firestore';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { generateArticles } from '../../../scripts/clustering/generateArticles';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import {
  createPendingArticles,
  LEAK_TITLES,
  listDocuments,
  listSourceCounts,
  RATE_TITLES,
  storeArticles,
  storeClusteredStory,
} from '../../../test/storeClusteredStory';
import { clusterPendingArticles } from './clusterPendingArticles';
import { readStoryHeadlines } from './readStoryHeadlines';

const leakArticles = createPendingArticles('leak', LEAK_TITLES);
const rateArticles = createPendingArticles('rate', RATE_TITLES);

/** Stores `articles` and replaces the commit of the next run with `replaceCommit`, which receives the real commit. */
async function interceptNextCommit(services, articles, replaceCommit) {
  // An empty run creates the index, whose commit is not the one to replace.
  await clusterPendingArticles(services);
  await storeArticles(services, articles);
  const { commit } = WriteBatch.prototype;
  vi.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(function () {
    return replaceCommit(() => commit.call(this));
  });
}

afterEach(() => vi.restoreAllMocks());

describe('faults', () => {
  it('changes nothing when the task is delivered again', async () => {
    const services = createTestServices();
    const story = await storeClusteredStory(services, leakArticles);
    await clusterPendingArticles(services);
    expect(await listDocuments(services, 'stories')).toEqual([story]);
    expect(services.enqueuedTasks).toHaveLength(2);
  });

  it('counts each article once when runs overlap', async () => {
    const services = createTestServices();
    await storeArticles(services, [...leakArticles, ...rateArticles]);
    await Promise.all([1, 2, 3].map(() => clusterPendingArticles(services)));
    expect((await listDocuments(services, 'storyRecords')).map(({ articleIds }) => articleIds.length)).toEqual([4, 3]);
  });

  it('finishes the work of a run that crashed before its commit', async () => {
    const services = createTestServices();
    await interceptNextCommit(services, leakArticles, () => Promise.reject(new Error('crash')));
    await expect(clusterPendingArticles(services)).rejects.toThrow('crash');
    await clusterPendingArticles(services);
    expect(await listSourceCounts(services)).toEqual([['leak0', 4]]);
  });

  it('enqueues the tasks of a run that crashed after its commit', async () => {
    const services = createTestServices();
    const taskQueue = { enqueue: () => Promise.reject(new Error('crash')) };
    await expect(storeClusteredStory({ ...services, taskQueue }, leakArticles)).rejects.toThrow('crash');
    await clusterPendingArticles(services);
    expect(services.enqueuedTasks.map(({ payload }) => payload.storyId)).toEqual(['leak0', 'leak0']);
  });

  it('commits fewer articles at a time when Firestore refuses the size of a commit', async () => {
    const services = createTestServices();
    await storeArticles(services, generateArticles(60, TEST_START_TIME - HOUR_MS, HOUR_MS));
    const { commit } = WriteBatch.prototype;
    const sizeError = Object.assign(new Error('Transaction too big'), { code: GrpcStatus.INVALID_ARGUMENT });
    const updates = vi.spyOn(WriteBatch.prototype, 'update');
    vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function () {
      const updateCount = updates.mock.contexts.filter((batch) => batch === this).length;
      return updateCount > 50 ? Promise.reject(sizeError) : commit.call(this);
    });
    await clusterPendingArticles(services);
    expect((await listDocuments(services, 'articles')).filter(({ isPending }) => isPending)).toEqual([]);
  });

  it('keeps a title that is edited in mid-run', async () => {
    const services = createTestServices();
    const title = `${LEAK_TITLES[0]} overnight`;
    await interceptNextCommit(services, leakArticles, async (commit) => {
      await services.firestore.doc('articles/leak0').update({ title, isPending: true });
      return commit();
    });
    await clusterPendingArticles(services);
    expect((await readStoryHeadlines(services, 'leak0')).headlines[0].headline).toBe(title);
  });
});

describe('the stored index', () => {
  it.each([
    { fault: 'is deleted', damageHead: (head) => head.delete() },
    {
      fault: 'has another version',
      damageHead: (head) => head.update({ clusterVersion: 0, entries: Buffer.alloc(0) }),
    },
    {
      fault: 'lacks a segment',
      damageHead: (head) => head.update({ segments: [{ id: 'lost', sealedAt: TEST_START_TIME }] }),
    },
  ])('is rebuilt when it $fault', async ({ damageHead }) => {
    const services = createTestServices();
    await storeClusteredStory(services, [...leakArticles.slice(0, 3), rateArticles[0]]);
    await damageHead(services.firestore.doc('clusterIndex/head'));
    await storeClusteredStory(services, [leakArticles[3], rateArticles[1]]);
    expect(await listSourceCounts(services)).toEqual([
      ['leak0', 4],
      ['rate0', 2],
    ]);
  });

  it('is rebuilt when it names an article that was deleted', async () => {
    const services = createTestServices();
    await storeClusteredStory(services, leakArticles.slice(0, 1));
    await services.firestore.doc('articles/leak0').delete();
    expect(await storeClusteredStory(services, leakArticles.slice(1))).toMatchObject({ id: 'leak1', sourceCount: 3 });
  });

  it('starts a new story once the first has expired', async () => {
    const services = createTestServices();
    await storeClusteredStory(services, leakArticles);
    services.advanceTime(3 * DAY_MS);
    await storeClusteredStory(
      services,
      createPendingArticles('repeat', LEAK_TITLES, { publishedAt: services.getCurrentTime() }),
    );
    expect(await listSourceCounts(services)).toEqual([
      ['leak0', 4],
      ['repeat0', 4],
    ]);
  });
});

describe('Firestore cost', () => {
  it('reads no article but the new one when it joins a story', async () => {
    const services = createTestServices();
    await storeClusteredStory(services, [...leakArticles.slice(0, 3), ...rateArticles]);
    await storeArticles(services, leakArticles.slice(3));
    const readData = vi.spyOn(DocumentSnapshot.prototype, 'data');
    await clusterPendingArticles(services);
    const readPaths = new Set(readData.mock.contexts.map(({ ref }) => ref.path));
    expect([...readPaths].sort()).toEqual(['articles/leak3', 'clusterIndex/head', 'storyRecords/leak0']);
  });

  it('spends at most 3 writes per article, which leaves 1 for ingestion', async () => {
    const services = createTestServices();
    const articles = generateArticles(150, TEST_START_TIME - HOUR_MS, HOUR_MS);
    const commits = vi.spyOn(WriteBatch.prototype, 'commit');
    for (let start = 0; start < articles.length; start += 25)
      await storeClusteredStory(services, articles.slice(start, start + 25));
    const writeResults = await Promise.all(commits.mock.results.map(({ value }) => value));
    const clusteringWriteCount = writeResults.flat().length - articles.length;
    expect(clusteringWriteCount / articles.length).toBeLessThanOrEqual(3);
  });
});
