import { splitByHighlights } from './splitByHighlights';

it.each([
  { name: 'no range', ranges: [], expected: 'abcdef' },
  {
    name: 'unordered ranges',
    ranges: [
      [4, 6],
      [0, 1],
    ],
    expected: '[a]bcd[ef]',
  },
  {
    name: 'overlapping ranges',
    ranges: [
      [1, 4],
      [2, 3],
      [3, 5],
    ],
    expected: 'a[bcd][e]f',
  },
  { name: 'a range past the end', ranges: [[4, 99]], expected: 'abcd[ef]' },
])('keeps every character once with $name', ({ ranges, expected }) => {
  const parts = splitByHighlights(
    'abcdef',
    ranges.map(([start, end]) => ({ start, end })),
  );
  expect(parts.map((part) => (part.isHighlighted ? `[${part.text}]` : part.text)).join('')).toBe(expected);
});
