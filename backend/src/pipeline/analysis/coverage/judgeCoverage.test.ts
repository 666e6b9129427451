import { describe, expect, it } from 'vitest';
import { createSourceArticle, FERRY_LEAD, FERRY_RADAR, FERRY_RESCUE, FERRY_TOW } from '../../../../test/sourceArticles';
import type { SourceArticle } from '../analyzer';
import { parseStory } from '../text/parseStory';
import { judgeCoverage } from './judgeCoverage';

const WITHOUT_FACT = [FERRY_LEAD, FERRY_RESCUE, FERRY_TOW];

function judgeCourier(courierArticles: SourceArticle[], fact = FERRY_RADAR) {
  const story = parseStory([createSourceArticle('herald', [...WITHOUT_FACT, fact]), ...courierArticles]);
  const origin = story.articles.flatMap(({ prose }) => prose).find(({ text }) => text === fact)!;
  return judgeCoverage({ sentence: origin, origin }, story.outlets).find(({ outletId }) => outletId === 'courier');
}

const createCourierArticle = (paragraphs: string[], overrides = {}) =>
  createSourceArticle('courier', paragraphs, overrides);

describe('judgeCoverage', () => {
  it('returns omitted with what was read when the full text lacks the fact', () => {
    expect(judgeCourier([createCourierArticle(WITHOUT_FACT)])).toEqual({
      status: 'omitted',
      outletId: 'courier',
      wordCount: 42,
      readAt: 5000,
    });
  });

  it('returns reported with the sentence that states the fact in other words', () => {
    const text = 'An inspection in March found the radar broken, and the operator paid a $40,000 penalty.';
    expect(judgeCourier([createCourierArticle([...WITHOUT_FACT, text])])).toMatchObject({
      status: 'reported',
      sentence: { text },
    });
  });

  it('returns reported when only a second article of the outlet has the fact', () => {
    const followUp = createCourierArticle([FERRY_LEAD, FERRY_RADAR], { id: 'followUp', publishedAt: 2000 });
    expect(judgeCourier([createCourierArticle(WITHOUT_FACT), followUp])?.status).toBe('reported');
  });

  it('returns predatesFact for an outlet that published before anyone reported the fact', () => {
    expect(judgeCourier([createCourierArticle(WITHOUT_FACT, { publishedAt: 500 })])).toMatchObject({
      status: 'predatesFact',
      publishedAt: 500,
    });
  });

  it.each([
    {
      name: 'an excerpt',
      articles: [createCourierArticle(WITHOUT_FACT, { readDepth: 'excerpt' })],
      reason: 'partialText',
    },
    {
      name: 'a full article beside an unread one',
      articles: [createCourierArticle(WITHOUT_FACT), createCourierArticle([], { id: 'unread', readDepth: 'headline' })],
      reason: 'partialText',
    },
    {
      name: 'an opinion piece',
      articles: [createCourierArticle(WITHOUT_FACT, { title: 'Opinion: ferry woes' })],
      reason: 'opinion',
    },
    {
      name: 'an article on another subject',
      articles: [createCourierArticle(['Bakers expect a record summer for scones.'], { title: 'Scones sell well' })],
      reason: 'unsure',
    },
    {
      name: 'the fact with another amount',
      articles: [createCourierArticle([...WITHOUT_FACT, FERRY_RADAR.replace('40,000', '9,000')])],
      reason: 'unsure',
    },
  ])('returns unverified for $name', ({ articles, reason }) => {
    expect(judgeCourier(articles)).toMatchObject({ status: 'unverified', reason });
  });

  it('does not return reported for an outlet that shares only the subject of the fact', () => {
    const fact = 'The passenger ferry that ran aground off Skerry Point failed a hull survey last winter.';
    expect(judgeCourier([createCourierArticle(WITHOUT_FACT)], fact)?.status).not.toBe('reported');
  });
});
