import { DAY_MS } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import {
  createPendingArticles,
  LEAK_TITLES,
  listSourceCounts,
  RATE_TITLES,
  storeClusteredStory,
} from '../../../test/storeClusteredStory';
import { clusterPendingArticles } from './clusterPendingArticles';
import { correctStory, hideStory, mergeStories, moveArticleOut, restoreStory } from './editStories';
import { readStoryArticles } from './readStoryArticles';
import { readStoryHeadlines } from './readStoryHeadlines';
import { resolveStory } from './resolveStory';

const leakArticles = createPendingArticles('leak', LEAK_TITLES);
const lateLeakArticle = leakArticles[3];

/** Stores the stories `leak0` and `rate0`, with three sources each. */
async function createServicesWithStories() {
  const services = createTestServices();
  await storeClusteredStory(services, [...leakArticles.slice(0, 3), ...createPendingArticles('rate', RATE_TITLES)]);
  services.enqueuedTasks.length = 0;
  return services;
}

describe('correctStory', () => {
  it('keeps the headline and category when the story grows', async () => {
    const services = await createServicesWithStories();
    const correction = { headline: 'Docks closed by leak', category: 'health' };
    await correctStory(services, 'leak0', correction);
    expect(await storeClusteredStory(services, [lateLeakArticle])).toMatchObject({
      ...correction,
      sourceCount: 4,
      correctedAt: TEST_START_TIME,
    });
  });

  it('succeeds while the task queue is down, and leaves its tasks to the next run', async () => {
    const services = await createServicesWithStories();
    const taskQueue = { enqueue: () => Promise.reject(new Error('outage')) };
    await correctStory({ ...services, taskQueue }, 'leak0', { category: 'health' });
    await clusterPendingArticles(services);
    expect(services.enqueuedTasks[0]).toMatchObject({ name: 'fetchArticleText', payload: { storyId: 'leak0' } });
  });

  it('marks no correction when nothing changes', async () => {
    const services = await createServicesWithStories();
    await correctStory(services, 'leak0', await resolveStory(services, 'leak0'));
    expect((await resolveStory(services, 'leak0')).correctedAt).toBeNull();
  });

  it('refuses an unknown story', async () => {
    await expect(correctStory(createTestServices(), 'unknown', { headline: 'Any' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('hideStory', () => {
  it('keeps the story hidden when it grows', async () => {
    const services = await createServicesWithStories();
    await hideStory(services, 'leak0');
    expect(await storeClusteredStory(services, [lateLeakArticle])).toMatchObject({
      id: 'leak0',
      status: 'hidden',
      isListed: false,
    });
    expect(services.enqueuedTasks).toEqual([]);
  });

  it('leaves a larger story about the same event in the Feed', async () => {
    const services = createTestServices();
    const [leakTitle, docksTitle] = ['Ammonia leak empties cold store', 'Firefighters evacuate Aldern docks'];
    await storeClusteredStory(services, createPendingArticles('small', [leakTitle, leakTitle]));
    await storeClusteredStory(services, createPendingArticles('large', Array(6).fill(docksTitle)));
    await hideStory(services, 'small0');
    const bridgingTitles = Array(4).fill(`${docksTitle} as ${leakTitle}`);
    await storeClusteredStory(services, createPendingArticles('both', bridgingTitles));
    expect(await resolveStory(services, 'large0')).toMatchObject({ id: 'large0', isListed: true });
  });

  it('withholds the headlines', async () => {
    const services = await createServicesWithStories();
    await hideStory(services, 'leak0');
    expect(await readStoryHeadlines(services, 'leak0')).toBeNull();
  });

  it('is undone by restoreStory', async () => {
    const services = await createServicesWithStories();
    const story = await resolveStory(services, 'leak0');
    await hideStory(services, 'leak0');
    await restoreStory(services, 'leak0');
    expect(await resolveStory(services, 'leak0')).toEqual(story);
  });
});

describe('mergeStories', () => {
  it('resolves the source to the target, with the articles of both', async () => {
    const services = await createServicesWithStories();
    await mergeStories(services, 'leak0', 'rate0');
    expect((await services.firestore.doc('stories/leak0').get()).data()).toMatchObject({
      mergedIntoId: 'rate0',
      isListed: false,
    });
    expect(await readStoryArticles(services, 'leak0')).toHaveLength(6);
  });

  it("adds the source's later articles to the target", async () => {
    const services = await createServicesWithStories();
    await mergeStories(services, 'leak0', 'rate0');
    expect(await storeClusteredStory(services, [lateLeakArticle])).toMatchObject({ id: 'rate0', sourceCount: 4 });
  });

  it("moves the source's campaigns and requests the target's analysis", async () => {
    const services = await createServicesWithStories();
    const campaign = services.firestore.doc('campaigns/campaign1');
    await campaign.set({ storyId: 'leak0' });
    await mergeStories(services, 'leak0', 'rate0');
    expect((await campaign.get()).get('storyId')).toBe('rate0');
    expect(services.enqueuedTasks[0]).toMatchObject({ name: 'fetchArticleText', payload: { storyId: 'rate0' } });
  });

  it('lets only one of two opposite merges succeed', async () => {
    const services = await createServicesWithStories();
    const results = await Promise.allSettled([
      mergeStories(services, 'leak0', 'rate0'),
      mergeStories(services, 'rate0', 'leak0'),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses to merge a story into itself', async () => {
    await expect(mergeStories(await createServicesWithStories(), 'leak0', 'leak0')).rejects.toThrow('two different');
  });

  it('refuses a span of more than 48 hours', async () => {
    const services = await createServicesWithStories();
    await storeClusteredStory(
      services,
      createPendingArticles('late', LEAK_TITLES, { publishedAt: TEST_START_TIME + 2 * DAY_MS }),
    );
    await expect(mergeStories(services, 'late0', 'leak0')).rejects.toThrow('48 hours');
  });
});

describe('moveArticleOut', () => {
  it('keeps the article out after a title edit and an index rebuild', async () => {
    const services = await createServicesWithStories();
    await moveArticleOut(services, 'leak0', 'leak0');
    await services.firestore.doc('articles/leak0').update({ title: LEAK_TITLES[1], isPending: true });
    await services.firestore.doc('clusterIndex/head').delete();
    await clusterPendingArticles(services);
    await storeClusteredStory(services, [lateLeakArticle]);
    expect((await readStoryArticles(services, 'leak0')).map(({ id }) => id)).toEqual(['leak1', 'leak2', 'leak3']);
  });

  it('requests analysis although the story drops below 3 sources', async () => {
    const services = await createServicesWithStories();
    await moveArticleOut(services, 'leak0', 'leak1');
    expect(await listSourceCounts(services)).toContainEqual(['leak0', 2]);
    expect(services.enqueuedTasks[0]).toMatchObject({ name: 'fetchArticleText', payload: { storyId: 'leak0' } });
  });

  it('unlists a story that is left with one source', async () => {
    const services = await createServicesWithStories();
    for (const articleId of ['leak1', 'leak2']) await moveArticleOut(services, 'leak0', articleId);
    expect((await resolveStory(services, 'leak0')).isListed).toBe(false);
  });

  it('refuses an article of another story', async () => {
    await expect(moveArticleOut(await createServicesWithStories(), 'leak0', 'rate1')).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});
