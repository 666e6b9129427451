import { DAY_MS } from '@elsesaid/domain';
import { isReviewPromptDue } from './reviewPromptStore';

const NOW = Date.parse('2027-01-10T09:00:00Z');

describe('isReviewPromptDue', () => {
  it.each([
    { name: 'after two stories', openedStoryIds: ['a', 'b'], expected: false },
    { name: 'after three stories', openedStoryIds: ['a', 'b', 'c'], expected: true },
    { name: 'after a sent activity', hasSentActivity: true, expected: true },
    { name: '89 days after a prompt', hasSentActivity: true, lastPromptAt: NOW - 89 * DAY_MS, expected: false },
    { name: '90 days after a prompt', hasSentActivity: true, lastPromptAt: NOW - 90 * DAY_MS, expected: true },
  ])('is $expected $name', ({ openedStoryIds = [], hasSentActivity = false, lastPromptAt = null, expected }) => {
    expect(isReviewPromptDue({ openedStoryIds, hasSentActivity }, lastPromptAt, NOW)).toBe(expected);
  });
});
