import { describe, expect, it } from 'vitest';
import { serializeArticles } from './serializeArticles';

function createArticle(index, overrides = {}) {
  return {
    id: `article${index}`,
    outletId: `outlet${index}`,
    outlet: `Outlet ${index}`,
    title: 'Leak closes docks',
    url: `https://outlet${index}.example/leak`,
    publishedAt: index,
    description: 'A leak closed the docks.',
    body: 'An ammonia leak closed the east docks.',
    readDepth: 'full',
    readAt: 1000,
    ...overrides,
  };
}

const getModelArticles = (articles, maxLength = 40_000) => JSON.parse(serializeArticles(articles, maxLength));

describe('serializeArticles', () => {
  it('withholds the outlet and the URL', () => {
    expect(getModelArticles([createArticle(1)])).toEqual([
      { id: 'article1', title: 'Leak closes docks', text: 'An ammonia leak closed the east docks.', isComplete: true },
    ]);
  });

  it.each([4000, 40_000])('keeps 200 long articles within maxLength=%i', (maxLength) => {
    const longText = 'word '.repeat(10_000);
    const articles = Array.from({ length: 200 }, (_, index) =>
      createArticle(index, { title: longText, body: longText }),
    );

    const sentText = getModelArticles(articles, maxLength)
      .map(({ title, text }) => title + text)
      .join('');

    expect(sentText).toHaveLength(maxLength);
  });

  it.each([
    { name: 'a text that it shortened', overrides: { body: 'word '.repeat(10_000) } },
    { name: 'an excerpt', overrides: { readDepth: 'excerpt', body: null } },
  ])('marks $name as incomplete', ({ overrides }) => {
    expect(getModelArticles([createArticle(1, overrides)])[0].isComplete).toBe(false);
  });

  it('sends only the earliest article of an outlet', () => {
    const articles = [createArticle(1), createArticle(2, { outletId: 'outlet1' })];

    expect(getModelArticles(articles).map(({ id }) => id)).toEqual(['article1']);
  });

  it('prefers full texts when not every article fits', () => {
    const articles = [createArticle(1, { readDepth: 'excerpt' }), createArticle(2), createArticle(3)];

    expect(getModelArticles(articles, 4000).map(({ id }) => id)).toEqual(['article2', 'article3']);
  });
});
