import { HOUR_MS, STORY_SPAN_MS } from '@elsesaid/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCluster, MAX_STORY_ARTICLE_COUNT } from './cluster';
import { Clusterer } from './clusterer';
import { createMergeResolver } from './merge';

const LEAK_TITLE = 'Ammonia leak forces evacuation of Port Aldern docks';

function createArticle(id, title, hourCount = 0) {
  return { id, title, description: null, url: `https://outlet.example/${id}`, publishedAt: hourCount * HOUR_MS };
}

function listStoryIds(articles, clusterer = new Clusterer()) {
  const resolveStoryId = createMergeResolver(articles.flatMap((article) => clusterer.addArticle(article).merges));
  return articles.map(({ id }) => resolveStoryId(id));
}

describe('two articles', () => {
  it.each([
    { name: 'a rewording', titles: [LEAK_TITLE, 'Hundreds evacuated as ammonia leaks at Aldern'], hourCount: 3 },
    {
      name: 'a rewording on the next day',
      titles: [LEAK_TITLE, 'Port Aldern docks evacuated after ammonia leak'],
      hourCount: 30,
    },
    { name: 'one title 48 hours apart', titles: [LEAK_TITLE, LEAK_TITLE], hourCount: 48 },
    {
      name: 'a country and its adjective',
      titles: ['French rail strike begins', 'Rail workers strike across France'],
      hourCount: 0,
    },
  ])('form one story for $name', ({ titles, hourCount }) => {
    expect(listStoryIds([createArticle('a', titles[0]), createArticle('b', titles[1], hourCount)])).toEqual(['a', 'a']);
  });

  it.each([
    { name: 'one title 49 hours apart', titles: [LEAK_TITLE, LEAK_TITLE], hourCount: 49 },
    {
      name: 'two events in one town',
      titles: [LEAK_TITLE, 'Aldern choir wins national singing contest for third time'],
      hourCount: 0,
    },
    {
      name: 'like events in two countries',
      titles: ['Bus crash kills 12 pilgrims in Peru', 'Nepal: wedding guests die in bus plunge'],
      hourCount: 0,
    },
    { name: 'titles without content words', titles: ['What we know', 'What we know'], hourCount: 0 },
  ])('stay apart for $name', ({ titles, hourCount }) => {
    expect(listStoryIds([createArticle('a', titles[0]), createArticle('b', titles[1], hourCount)])).toEqual(['a', 'b']);
  });
});

it('adds a late copy of the main headline to a large story', () => {
  const story = buildCluster('story', Array(50).fill(createArticle('story', LEAK_TITLE)), false);
  expect(new Clusterer([story]).addArticle(createArticle('late', LEAK_TITLE, 40)).cluster.id).toBe('story');
});

it('starts another story once a story has MAX_STORY_ARTICLE_COUNT articles', () => {
  const story = buildCluster('story', Array(MAX_STORY_ARTICLE_COUNT).fill(createArticle('story', LEAK_TITLE)), false);
  expect(new Clusterer([story]).addArticle(createArticle('new', LEAK_TITLE)).merges).toEqual([]);
});

it('keeps another event out of a large story that shares only its running subject', () => {
  const titles = ['AI warning from ministers', 'Union fears AI', 'AI worries teachers', 'Can AI be trusted'];
  const story = buildCluster(
    'story',
    Array(5)
      .fill(titles)
      .flat()
      .map((title) => createArticle('story', title)),
    false,
  );
  expect(
    new Clusterer([story]).addArticle(
      createArticle('new', 'Halden unveils AI weather forecaster for Sarn fishing fleets'),
    ).merges,
  ).toEqual([]);
});

describe('edited stories', () => {
  const createStory = (id, articleCount, isEdited) =>
    buildCluster(id, Array(articleCount).fill(createArticle(id, LEAK_TITLE)), isEdited);
  const listMerges = (clusters) => new Clusterer(clusters).addArticle(createArticle('new', LEAK_TITLE)).merges;

  it('absorb a smaller story', () => {
    const merges = listMerges([createStory('edited', 4, true), createStory('small', 2, false)]);
    expect(merges.at(-1)).toEqual({ sourceId: 'small', targetId: 'edited' });
  });

  it('stay apart from a larger story', () => {
    expect(listMerges([createStory('edited', 2, true), createStory('large', 4, false)])).toHaveLength(1);
  });

  it('never merge with each other', () => {
    expect(listMerges([createStory('first', 2, true), createStory('second', 2, true)])).toHaveLength(1);
  });
});

describe('invariants', () => {
  const wordArbitrary = fc.constantFrom(...'ammonia docks bank rates glacier melts senate vote peru nepal'.split(' '));
  const articlesArbitrary = fc
    .array(fc.tuple(fc.array(wordArbitrary, { maxLength: 5 }), fc.integer({ min: -20, max: 10 })), {
      maxLength: 60,
      size: 'max',
    })
    // Time advances by two hours an article, and some articles arrive late.
    .map((rows) =>
      rows.map(([words, hourOffset], index) =>
        createArticle(`a${index}`, words.join(' '), 100 + 2 * index + hourOffset),
      ),
    );
  const checkProperty = (predicate) => fc.assert(fc.property(articlesArbitrary, predicate), { seed: 1, numRuns: 60 });

  it('keeps all articles of a story within the span', () => {
    checkProperty((articles) => {
      const storyIds = listStoryIds(articles);
      for (const storyId of new Set(storyIds)) {
        const times = articles.filter((_, index) => storyIds[index] === storyId).map(({ publishedAt }) => publishedAt);
        expect(Math.max(...times) - Math.min(...times)).toBeLessThanOrEqual(STORY_SPAN_MS);
      }
    });
  });

  it('never uses the id of a merged story again', () => {
    checkProperty((articles) => {
      const clusterer = new Clusterer();
      const mergedIds = new Set();
      for (const { sourceId, targetId } of articles.flatMap((article) => clusterer.addArticle(article).merges)) {
        expect(mergedIds.has(sourceId) || mergedIds.has(targetId)).toBe(false);
        mergedIds.add(sourceId);
      }
    });
  });

  it('places articles the same way when it restarts from stored clusters before each', () => {
    checkProperty((articles) => {
      const continuousClusterer = new Clusterer();
      const storedClusters = new Map();
      for (const article of articles) {
        const placement = new Clusterer([...storedClusters.values()]).addArticle(article);
        expect(placement).toEqual(continuousClusterer.addArticle(article));
        for (const { sourceId } of placement.merges) storedClusters.delete(sourceId);
        storedClusters.set(placement.cluster.id, placement.cluster);
      }
    });
  });
});
