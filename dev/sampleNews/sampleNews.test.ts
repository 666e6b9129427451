import { CATEGORIES } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { SAMPLE_EVENTS, SAMPLE_OUTLETS } from './index';

const articles = SAMPLE_EVENTS.flatMap((event) => event.articles);

describe('sample news', () => {
  it('covers every category', () => {
    expect(new Set(SAMPLE_EVENTS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  it('publishes in every sample outlet and in no other', () => {
    expect(new Set(articles.map(({ outletId }) => outletId))).toEqual(new Set(SAMPLE_OUTLETS.map(({ id }) => id)));
  });

  it('gives each article its own URL', () => {
    expect(new Set(articles.map(({ outletId, slug }) => `${outletId}/${slug}`)).size).toBe(articles.length);
  });

  it('has at least ten events with enough full articles to be analysed', () => {
    const analysableEvents = SAMPLE_EVENTS.filter(
      (event) => event.articles.filter(({ paragraphs }) => paragraphs).length >= 3,
    );

    expect(analysableEvents.length).toBeGreaterThanOrEqual(10);
  });
});
