import { describe, expect, it } from 'vitest';
import { createSourceArticle } from '../../../../test/sourceArticles';
import { parseStory } from '../text/parseStory';
import { draftFigures } from './draftFigures';

function listFigures(first: string, second: string) {
  const { figures } = draftFigures(
    parseStory([createSourceArticle('herald', [first]), createSourceArticle('courier', [second])]),
  );
  return figures.map(({ quantity, values }) => [quantity, ...values.map(({ text }) => text)]);
}

describe('draftFigures', () => {
  it.each([
    {
      first: 'Twelve people were treated in hospital.',
      second: 'Medics said 40 people were treated in hospital.',
      expected: ['People treated in hospital', 'Twelve', '40'],
    },
    {
      first: 'The storm killed at least 14 people.',
      second: 'The death toll rose to 19 overnight.',
      expected: ['People killed', '14', '19'],
    },
    {
      first: 'The ferry operator faces a $2 million fine.',
      second: 'The ferry operator faces a fine of $5 million.',
      expected: ['Fine', '$2 million', '$5 million'],
    },
  ])('finds $expected', ({ first, second, expected }) => {
    expect(listFigures(first, second)).toEqual([expected]);
  });

  it.each([
    {
      name: 'rounding',
      first: 'About 2,000 people were evacuated.',
      second: 'Police said 1,940 people were evacuated.',
    },
    {
      name: 'a lower bound',
      first: 'More than 100 people were evacuated.',
      second: 'Police said 160 people were evacuated.',
    },
    {
      name: 'different outcomes',
      first: 'Police said 12 people were injured.',
      second: 'Police said 40 people were evacuated.',
    },
    {
      name: 'different years',
      first: 'Police said 12 people were injured.',
      second: 'In 2019, police said 40 people were injured.',
    },
    {
      name: 'different places',
      first: 'In Inverlow, 12 people were injured.',
      second: 'In Wexmoor, 40 people were injured.',
    },
    {
      name: 'an increment',
      first: 'Police said 40 people were injured.',
      second: 'Police said another 12 people were injured.',
    },
    {
      name: 'a part of a stated total',
      first: 'Police said 40 people were injured.',
      second: 'On deck 12 people were injured, out of 40 people in all.',
    },
  ])('finds no difference in $name', ({ first, second }) => {
    expect(listFigures(first, second)).toEqual([]);
  });
});
