import { MAX_URL_LENGTH, storyOutletsSchema, storySchema } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import {
  createPendingArticles,
  LEAK_TITLES,
  listDocuments,
  listSourceCounts,
  storeClusteredStory,
} from '../../../test/storeClusteredStory';
import { seedTopics } from '../topics/seedTopics';
import { clusterPendingArticles } from './clusterPendingArticles';
import { readStoryArticles } from './readStoryArticles';
import { readStoryHeadlines } from './readStoryHeadlines';
import { resolveStory } from './resolveStory';

const leakArticles = createPendingArticles('leak', LEAK_TITLES);

describe('a new story', () => {
  it('gets a valid public document', async () => {
    const services = createTestServices();
    await seedTopics(services);
    const story = await storeClusteredStory(services, leakArticles);
    expect(storySchema.strict().parse(story)).toMatchObject({
      sourceCount: 4,
      status: 'clustering',
      isListed: true,
      topicIds: expect.arrayContaining(['public-safety']),
    });
  });

  it("lists each outlet's earliest article once", async () => {
    const services = createTestServices();
    const followUp = { ...leakArticles[2], id: 'followUp', outletId: 'outlet0', url: 'https://outlet0.example/later' };
    await storeClusteredStory(services, [...leakArticles.slice(0, 2), followUp]);
    const { outlets } = storyOutletsSchema.parse((await listDocuments(services, 'storyOutlets'))[0]);
    expect(outlets.map(({ articleUrl }) => articleUrl)).toEqual([leakArticles[0].url, leakArticles[1].url]);
  });

  it('has no public document while one outlet reports it', async () => {
    const services = createTestServices();
    await storeClusteredStory(services, createPendingArticles('leak', LEAK_TITLES, { outletId: 'outlet0' }));
    expect(await listDocuments(services, 'stories')).toEqual([]);
  });

  it.each([
    { sourceCount: 2, expected: [] },
    { sourceCount: 3, expected: ['fetchArticleText', 'sendStoryAlerts'] },
  ])('enqueues $expected at $sourceCount sources', async ({ sourceCount, expected }) => {
    const services = createTestServices();
    await storeClusteredStory(services, leakArticles.slice(0, sourceCount));
    expect(services.enqueuedTasks.map(({ name }) => name)).toEqual(expected);
  });

  it('fits 200 outlets with the longest titles and links', async () => {
    const services = createTestServices();
    const title = `${LEAK_TITLES[0]} `.repeat(8).slice(0, 400);
    const earlierTitles = Array(10).fill({ title, replacedAt: TEST_START_TIME });
    const url = 'https://outlet.example/'.padEnd(MAX_URL_LENGTH, 'x');
    const articles = createPendingArticles('leak', Array(200).fill(title), { earlierTitles, url, description: title });
    expect(await storeClusteredStory(services, articles)).toMatchObject({ sourceCount: 200 });
  });

  it('lists fewer outlets when their reports would exceed one document', async () => {
    const title = `${LEAK_TITLES[0]} `.padEnd(400, '—');
    const earlierTitles = Array(3).fill({ title, replacedAt: TEST_START_TIME });
    const url = 'https://outlet.example/'.padEnd(MAX_URL_LENGTH, 'x');
    const articles = createPendingArticles('leak', Array(170).fill(title), { earlierTitles, url, description: title });
    expect((await storeClusteredStory(createTestServices(), articles)).sourceCount).toBeGreaterThan(100);
  });
});

describe('a later run', () => {
  it('grows the story one article at a time', async () => {
    const services = createTestServices();
    for (const article of leakArticles) await storeClusteredStory(services, [article]);
    expect((await readStoryArticles(services, 'leak0')).map(({ storyId }) => storyId)).toEqual(Array(4).fill('leak0'));
  });

  it('keeps the status and correction time that others stored', async () => {
    const services = createTestServices();
    await storeClusteredStory(services, leakArticles.slice(0, 3));
    await services.firestore.doc('stories/leak0').update({ status: 'analysed', correctedAt: 5 });
    expect(await storeClusteredStory(services, leakArticles.slice(3))).toMatchObject({
      sourceCount: 4,
      status: 'analysed',
      correctedAt: 5,
    });
  });

  it('shows an edited title as a word diff', async () => {
    const services = createTestServices();
    await storeClusteredStory(services, leakArticles);
    const earlierTitles = [{ title: LEAK_TITLES[1], replacedAt: TEST_START_TIME }];
    await services.firestore
      .doc('articles/leak1')
      .update({ title: 'Port Aldern docks reopen after ammonia leak', earlierTitles, isPending: true });
    await clusterPendingArticles(services);
    const { headlines } = await readStoryHeadlines(services, 'leak0');
    expect(headlines[1].edits[0].parts.filter(({ change }) => change !== 'kept')).toEqual([
      { text: 'evacuated', change: 'removed' },
      { text: 'reopen', change: 'added' },
    ]);
  });

  it('resolves the id of a story that new evidence merged into another', async () => {
    const services = createTestServices();
    const leakTitle = 'Ammonia leak empties cold store';
    const docksTitle = 'Firefighters evacuate Aldern docks';
    const articles = createPendingArticles('leak', [
      leakTitle,
      leakTitle,
      docksTitle,
      docksTitle,
      ...Array(3).fill(`${docksTitle} as ${leakTitle}`),
    ]);
    await storeClusteredStory(services, articles.slice(0, 4));
    expect(await listSourceCounts(services)).toEqual([
      ['leak0', 2],
      ['leak2', 2],
    ]);
    const story = await storeClusteredStory(services, articles.slice(4));
    expect(story.sourceCount).toBe(7);
    expect([await resolveStory(services, 'leak0'), await resolveStory(services, 'leak2')]).toEqual([story, story]);
  });
});
