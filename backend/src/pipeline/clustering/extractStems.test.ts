import { expect, it } from 'vitest';
import { extractSlug, extractStems } from './extractStems';

it.each([
  ['votes', 'voted'],
  ['banned', 'ban'],
  ['companies', 'company'],
  ['São', 'SAO'],
  ['U.S.', 'American'],
  ['A.I.', 'Artificial Intelligence'],
  ['5,000', '5000'],
])('gives %s the stem of %s', (word, otherWord) => {
  expect(extractStems(word)).toEqual([expect.any(String)]);
  expect(extractStems(word)).toEqual(extractStems(otherWord));
});

it.each([
  ['cape', 'cap'],
  ['US', 'us'],
  ['2.5', '25'],
])('tells %s from %s', (word, otherWord) => {
  expect(extractStems(word)).not.toEqual(extractStems(otherWord));
});

it.each([
  {
    url: 'https://outlet.example/2027/01/leak-closes-docks-8f3a2?from=home-page-top-list',
    expected: 'leak closes docks',
  },
  { url: 'https://the-daily-outlet.example/world-news/123', expected: '' },
  { url: '', expected: '' },
])('reads the slug "$expected" from "$url"', ({ url, expected }) => {
  expect(extractSlug(url)).toBe(expected);
});
