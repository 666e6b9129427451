import { expect, it } from 'vitest';
import { computeUrlKey, isUrlInDomains, removeTrackingParameters } from './articleUrl';

it.each([
  ['https://news.example/a?utm_source=rss', 'https://news.example/a?at_medium=x&fbclid=1'],
  ['http://www.news.example/a/', 'https://NEWS.example/a#comments'],
  ['https://news.example/a?x=1&y=2', 'https://news.example/a?y=2&x=1'],
  ['https://news.example/docks-close-after-leak?unlisted=1', 'https://news.example/docks-close-after-leak'],
  ['https://news.example/docks%2Dclose', 'https://news.example/docks-close'],
])('gives %s the key of %s', (firstUrl, secondUrl) => {
  expect(computeUrlKey(firstUrl)).toBe(computeUrlKey(secondUrl));
});

it.each([
  ['https://news.example/story?key=1', 'https://news.example/story?key=2'],
  ['https://news.example/news-and-current-events?id=1', 'https://news.example/news-and-current-events?id=2'],
  ['https://news.example/news-and-current-events?article=1', 'https://news.example/news-and-current-events?article=2'],
  ['https://sport.news.example/a', 'https://news.example/a'],
])('keeps %s apart from %s', (firstUrl, secondUrl) => {
  expect(computeUrlKey(firstUrl)).not.toBe(computeUrlKey(secondUrl));
});

it('removes tracking parameters and leaves the others as written', () => {
  expect(removeTrackingParameters('https://news.example/a?utm_source=x&q=a%20b&print')).toBe(
    'https://news.example/a?q=a%20b&print',
  );
});

it.each([
  { input: 'https://news.example/a', expected: true },
  { input: 'https://edition.news.example/a', expected: true },
  { input: 'https://fakenews.example/a', expected: false },
  { input: 'https://news.example.other.example/a', expected: false },
])('returns $expected for $input in the domain news.example', ({ input, expected }) => {
  expect(isUrlInDomains(input, ['news.example'])).toBe(expected);
});
