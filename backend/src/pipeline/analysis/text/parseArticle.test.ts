import { describe, expect, it } from 'vitest';
import { createSourceArticle, FERRY_LEAD, FERRY_RESCUE } from '../../../../test/sourceArticles';
import { parseArticle } from './parseArticle';

const listProse = (paragraphs: string[], overrides = {}) =>
  parseArticle(createSourceArticle('herald', paragraphs, overrides)).prose.map(({ text }) => text);

describe('parseArticle', () => {
  it.each(['INVERLOW (Wire) - ', 'Inverlow (Wire) ', 'PORT INVERLOW, Maine — ', 'INVERLOW: '])(
    'removes the dateline "%s"',
    (dateline) => {
      expect(listProse([dateline + FERRY_LEAD])).toEqual([FERRY_LEAD]);
    },
  );

  it.each([
    'The ferry lies on the rocks. Photograph: Ann Lee.',
    'Sign up for our newsletter to get the news first.',
    'Ann Lee contributed to this report.',
    'Ferry Owners Face Questions After Grounding.',
    'What happens next',
  ])('keeps "%s" out of the prose', (paragraph) => {
    expect(listProse([paragraph])).toEqual([]);
  });

  it('ends no sentence at a title or an initial', () => {
    const sentence = 'The crew thanked Capt. Ivo J. Marsh and Sens. Lee and Quill on Jan. 6 in Inverlow.';
    expect(listProse([`${sentence} ${FERRY_RESCUE}`])).toEqual([sentence, FERRY_RESCUE]);
  });

  it('reads a description that repeats the body only once', () => {
    expect(listProse([FERRY_LEAD], { description: FERRY_LEAD })).toEqual([FERRY_LEAD]);
  });

  it('counts a body that it had to cut as partly read', () => {
    const article = createSourceArticle('herald', [FERRY_LEAD, 'x'.repeat(70_000)]);
    expect(parseArticle(article).isFullyRead).toBe(false);
  });

  it.each([
    { name: 'an opinion URL', overrides: { url: 'https://herald.example/opinion/ferry' }, expected: true },
    { name: 'an opinion title', overrides: { title: 'Editorial: our ferries are too old' }, expected: true },
    {
      name: 'a first-person argument',
      overrides: { body: 'I love my island. We must replace our ferries. We should pay.' },
      expected: true,
    },
    {
      name: 'a quoted argument',
      overrides: { body: '“I love my island. We must replace our ferries. We should pay,” Lee said.' },
      expected: false,
    },
    {
      name: 'a report on an opinion poll',
      overrides: { url: 'https://herald.example/news/opinion-poll' },
      expected: false,
    },
  ])('sets isOpinion to $expected for $name', ({ overrides, expected }) => {
    expect(parseArticle(createSourceArticle('herald', [FERRY_LEAD], overrides)).isOpinion).toBe(expected);
  });
});
