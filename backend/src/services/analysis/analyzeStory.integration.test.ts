import { describe, expect, it, vi } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import {
  createPendingArticles,
  LEAK_TITLES,
  RATE_TITLES,
  storeClusteredStory,
} from '../../../test/storeClusteredStory';
import { builtInAnalyzer } from '../../pipeline/analysis/builtInAnalyzer';
import { hideStory, mergeStories, moveArticleOut } from '../stories/editStories';
import { ANALYSIS_LEASE_MS, analyzeStory } from './analyzeStory';
import { prepareAnalysis } from './prepareAnalysis';
import { readComparison } from './readComparison';
import { resumeDueAnalyses } from './resumeDueAnalyses';
import { correctFraming, retryAnalysis } from './reviewAnalysis';

const ARTICLES = createPendingArticles('leak', [...LEAK_TITLES, ...LEAK_TITLES], {
  description: 'An ammonia leak at a cold store forced the evacuation of the Port Aldern docks early on Sunday.',
});
const malformedAnalyzer = { model: 'malformed', analyze: async () => ({ summary: 42 }) };
const unreachableAnalyzer = { model: 'unreachable', analyze: () => Promise.reject(new Error('Connection refused')) };

/** A clustered story that is due for its first analysis. No outlet is stored, so no page is fetched. */
async function createDueStory(sourceCount = 3) {
  const analyzer = { ...builtInAnalyzer, analyze: vi.fn(builtInAnalyzer.analyze) };
  const services = createTestServices({ analyzer });
  const { id: storyId } = await storeClusteredStory(services, ARTICLES.slice(0, sourceCount));
  await prepareAnalysis(services, storyId);
  return { services, storyId };
}

async function runDueAnalysis(services, storyId) {
  await prepareAnalysis(services, storyId);
  await analyzeStory(services, storyId);
}

/** Starts a run whose analyser answers only when the returned function is called. */
async function startBlockedRun(services, storyId) {
  let resolveOutput;
  const analyze = () => new Promise((resolve) => (resolveOutput = resolve));
  const run = analyzeStory({ ...services, analyzer: { model: 'blocked', analyze } }, storyId);
  await vi.waitUntil(() => resolveOutput, 20_000);
  return (output) => {
    resolveOutput(output);
    return run;
  };
}

const readStory = async ({ firestore }, storyId) => (await firestore.doc(`stories/${storyId}`).get()).data();
const readAnalysis = async (services, storyId) => (await readComparison(services, storyId)).analysis;

describe('schedule', () => {
  it('analyses a story at 3 sources', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory(services, storyId);
    expect(await readStory(services, storyId)).toMatchObject({ status: 'analysed' });
    expect((await readAnalysis(services, storyId)).frames).toHaveLength(3);
  });

  it('leaves a story of 2 sources unanalysed', async () => {
    const { services, storyId } = await createDueStory(2);
    await analyzeStory(services, storyId);
    expect(await readAnalysis(services, storyId)).toBeNull();
  });

  it.each([
    { sourceCount: 5, expected: 3 },
    { sourceCount: 6, expected: 6 },
  ])(
    'holds an analysis of $expected sources after growing from 3 to $sourceCount',
    async ({ sourceCount, expected }) => {
      const { services, storyId } = await createDueStory();
      await analyzeStory(services, storyId);
      await storeClusteredStory(services, ARTICLES.slice(3, sourceCount));
      await runDueAnalysis(services, storyId);
      expect(await readAnalysis(services, storyId)).toMatchObject({ sourceCount: expected });
    },
  );

  it('runs once for a burst of repeated tasks', async () => {
    const { services, storyId } = await createDueStory();
    const finishRun = await startBlockedRun(services, storyId);
    await runDueAnalysis(services, storyId);
    await finishRun({});
    await runDueAnalysis(services, storyId);
    expect(services.analyzer.analyze).not.toHaveBeenCalled();
  });

  it('removes the analysis when an editor leaves the story with 2 sources', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory(services, storyId);
    await moveArticleOut(services, storyId, 'leak2');
    await runDueAnalysis(services, storyId);
    expect(await readAnalysis(services, storyId)).toBeNull();
  });
});

describe('faults', () => {
  it('flags the story when the output fails the schema', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory({ ...services, analyzer: malformedAnalyzer }, storyId);
    expect(await readStory(services, storyId)).toMatchObject({ status: 'flagged' });
  });

  it('flags nothing during an outage, and analyses on the retry', async () => {
    const { services, storyId } = await createDueStory();
    await expect(analyzeStory({ ...services, analyzer: unreachableAnalyzer }, storyId)).rejects.toThrow('refused');
    expect(await readStory(services, storyId)).toMatchObject({ status: 'clustering' });
    await analyzeStory(services, storyId);
    expect(await readStory(services, storyId)).toMatchObject({ status: 'analysed' });
  });

  it('queues a run again that a crash left unfinished', async () => {
    const { services, storyId } = await createDueStory();
    await startBlockedRun(services, storyId);
    services.enqueuedTasks.length = 0;
    await resumeDueAnalyses(services);
    expect(services.enqueuedTasks).toMatchObject([{ name: 'analyzeStory', payload: { storyId } }]);
  });

  it('never lets an older run overwrite a newer one', async () => {
    const { services, storyId } = await createDueStory();
    const finishOlderRun = await startBlockedRun(services, storyId);
    services.advanceTime(ANALYSIS_LEASE_MS);
    await analyzeStory(services, storyId);
    await finishOlderRun({});
    expect(await readAnalysis(services, storyId)).toMatchObject({ model: builtInAnalyzer.model });
  });

  it('keeps a hidden story hidden', async () => {
    const { services, storyId } = await createDueStory();
    await hideStory(services, storyId);
    await analyzeStory(services, storyId);
    expect(await readStory(services, storyId)).toMatchObject({ status: 'hidden' });
  });
});

describe('editors', () => {
  it('clears a flag when a retry succeeds', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory({ ...services, analyzer: malformedAnalyzer }, storyId);
    await retryAnalysis(services, storyId);
    await analyzeStory(services, storyId);
    expect(await readStory(services, storyId)).toMatchObject({ status: 'analysed' });
  });

  it('keeps a corrected framing through a later run', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory(services, storyId);
    await correctFraming(services, storyId, 'outlet0', { framing: 'alarmist', phrase: 'Ammonia' });
    await retryAnalysis(services, storyId);
    await analyzeStory(services, storyId);
    const [frame] = (await readAnalysis(services, storyId)).frames;
    expect(frame).toMatchObject({ framing: 'alarmist', framingHighlights: [{ start: 0, end: 7 }] });
  });

  it('keeps a corrected framing when the story is merged into another', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory(services, storyId);
    await correctFraming(services, storyId, 'outlet0', { framing: 'alarmist', phrase: 'Ammonia' });
    const laterArticles = createPendingArticles('rate', RATE_TITLES, { publishedAt: services.getCurrentTime() });
    const target = await storeClusteredStory(services, laterArticles);
    await mergeStories(services, storyId, target.id);
    await runDueAnalysis(services, target.id);
    expect((await readAnalysis(services, storyId)).frames[0]).toMatchObject({ framing: 'alarmist' });
  });

  it('stores the time of a correction on the story', async () => {
    const { services, storyId } = await createDueStory();
    await analyzeStory(services, storyId);
    await correctFraming(services, storyId, 'outlet0', { framing: 'neutral', phrase: '' });
    expect(await readStory(services, storyId)).toMatchObject({ correctedAt: services.getCurrentTime() });
  });
});
