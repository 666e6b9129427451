import { expect, it } from 'vitest';
import { isAnalysisDue } from './isAnalysisDue';

it.each([
  { analysedCount: 0, sourceCount: 2, expected: false },
  { analysedCount: 0, sourceCount: 3, expected: true },
  { analysedCount: 3, sourceCount: 5, expected: false },
  { analysedCount: 3, sourceCount: 6, expected: true },
  { analysedCount: 5, sourceCount: 7, expected: false },
])('is $expected at $sourceCount sources after a run on $analysedCount', ({ analysedCount, sourceCount, expected }) => {
  expect(isAnalysisDue({ articleIds: [], sourceCount: analysedCount }, { articleIds: [], sourceCount })).toBe(expected);
});

it('is due when an analysed article has left the story', () => {
  expect(
    isAnalysisDue({ articleIds: ['a', 'b', 'c'], sourceCount: 3 }, { articleIds: ['a', 'b'], sourceCount: 2 }),
  ).toBe(true);
});
