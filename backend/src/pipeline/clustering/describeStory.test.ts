import { HOUR_MS } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createPendingArticles, LEAK_TITLES } from '../../../test/storeClusteredStory';
import { describeStory } from './describeStory';
import { createStoryRecord, summarizeArticles } from './storyRecord';

/** Each entry of `articleFields` is a title, or the fields of one article. */
function describeArticles(articleFields) {
  const articles = createPendingArticles('a', articleFields).map((article, index) =>
    typeof articleFields[index] === 'string'
      ? article
      : { ...article, title: LEAK_TITLES[index], ...articleFields[index] },
  );
  return describeStory({ ...createStoryRecord(articles[0]), ...summarizeArticles(articles) }, []);
}

describe('headline', () => {
  it.each([
    { name: 'an outlying title', title: 'Ferry timetable changes at Port Aldern' },
    { name: 'a loaded title', title: 'Nightmare as ammonia leak evacuates Port Aldern docks' },
    { name: 'a question', title: 'Did an ammonia leak evacuate Port Aldern docks?' },
    { name: 'an ornament', title: '★ Port Aldern docks evacuated in ammonia leak' },
    { name: 'a live page', title: 'Live: Port Aldern docks evacuated in ammonia leak' },
    { name: 'an explainer', title: 'The impact of the ammonia leak evacuation on Port Aldern docks' },
  ])('passes over $name', ({ title }) => {
    expect(describeArticles([title, LEAK_TITLES[0], LEAK_TITLES[2]]).headline).toBeOneOf(LEAK_TITLES);
  });
});

describe('independentReportCount', () => {
  const passage =
    'An ammonia leak at a cold store closed the east docks on Sunday night and sent nine workers to hospital';

  it.each([
    { name: 'different titles', articleFields: LEAK_TITLES.slice(0, 2), expected: 2 },
    {
      name: 'one title in two spellings',
      articleFields: [LEAK_TITLES[0], `${LEAK_TITLES[0].toUpperCase()}.`],
      expected: 1,
    },
    { name: 'one short title', articleFields: ['Aldern docks close', 'Aldern docks close'], expected: 2 },
    {
      name: 'one lead under two titles',
      articleFields: [{ description: passage }, { description: `ALDERN (NW) ${passage}.` }],
      expected: 1,
    },
    {
      name: 'one quotation',
      articleFields: [{ description: `“${passage},” he said` }, { description: `He said: "${passage}"` }],
      expected: 2,
    },
  ])('is $expected for $name', ({ articleFields, expected }) => {
    expect(describeArticles(articleFields)).toMatchObject({ sourceCount: 2, independentReportCount: expected });
  });
});

describe('category', () => {
  it.each([
    { name: 'title words', fields: { title: 'Astronomers spot a new comet' }, expected: 'science' },
    { name: 'the feed', fields: { title: 'Aldern waits', feedCategory: 'health' }, expected: 'health' },
    {
      name: 'the URL path',
      fields: { title: 'Aldern waits', url: 'https://outlet.example/us-news/economy/1' },
      expected: 'business',
    },
  ])('follows $name', ({ fields, expected }) => {
    expect(describeArticles([fields]).category).toBe(expected);
  });
});

describe('rankScore', () => {
  const computeRankScore = (reportCount, hourCount) =>
    describeArticles(Array(reportCount).fill({ publishedAt: hourCount * HOUR_MS })).rankScore;

  it('prefers broader coverage of a slightly older story', () => {
    expect(computeRankScore(4, 0)).toBeGreaterThan(computeRankScore(2, 2));
  });

  it('prefers a fresh story to a broader one of the day before', () => {
    expect(computeRankScore(2, 24)).toBeGreaterThan(computeRankScore(4, 0));
  });
});

it('counts coverage in equal intervals', () => {
  const { coverageCounts } = describeArticles([0, 0, 5, 10].map((hourCount) => ({ publishedAt: hourCount * HOUR_MS })));
  expect(coverageCounts).toEqual([2, 0, 0, 0, 0, 1, 0, 0, 0, 1]);
});
