import { describe, expect, it } from 'vitest';
import { findAmounts, isSameWhenRounded } from './amounts';

describe('findAmounts', () => {
  it.each([
    { input: 'about 2,000 homes', expected: { text: '2,000', value: 2000, unit: null } },
    { input: 'a $4.1 billion deal', expected: { text: '$4.1 billion', value: 4.1e9, unit: '$' } },
    { input: 'it cost £3m', expected: { text: '£3m', value: 3e6, unit: '£' } },
    { input: 'a 3m wall', expected: { text: '3', value: 3, unit: null } },
    { input: 'Twenty-five crew', expected: { text: 'Twenty-five', value: 25, unit: null } },
    { input: 'sixteen crew', expected: { text: 'sixteen', value: 16, unit: null } },
    { input: 'up 5.1 per cent', expected: { text: '5.1 per cent', value: 5.1, unit: '%' } },
  ])('reads $expected.text in "$input"', ({ input, expected }) => {
    expect(findAmounts(input)).toMatchObject([expected]);
  });

  it('finds no number inside a word', () => {
    expect(findAmounts('Someone often tends the A4 road')).toEqual([]);
  });
});

describe('isSameWhenRounded', () => {
  it.each([
    { first: 2000, second: 1940, expected: true },
    { first: 3e9, second: 2.9e9, expected: true },
    { first: 4.3, second: 4.25, expected: true },
    { first: 12, second: 40, expected: false },
    { first: 14, second: 15, expected: false },
    { first: 120_000, second: 180_000, expected: false },
    { first: 100, second: 160, expected: false },
  ])('returns $expected for $first and $second', ({ first, second, expected }) => {
    expect(isSameWhenRounded(first, second)).toBe(expected);
  });
});
