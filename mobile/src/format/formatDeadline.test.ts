import { DAY_MS, HOUR_MS } from '@elsesaid/domain';
import { formatDeadline, formatTimeLeft } from './formatDeadline';

const closesAt = new Date('2027-01-25T00:00:00').getTime();
const CAMPAIGN = { state: 'active', deadline: '2027-01-24', closesAt };

describe('formatTimeLeft', () => {
  it.each([
    { remainingMs: 4 * DAY_MS, expected: null },
    { remainingMs: 2.9 * DAY_MS, expected: '2 days left' },
    { remainingMs: 1.5 * HOUR_MS, expected: '1 hour left' },
    { remainingMs: 1, expected: 'Last hour' },
    { remainingMs: 0, expected: null },
  ])('returns $expected with $remainingMs ms remaining', ({ remainingMs, expected }) => {
    expect(formatTimeLeft(CAMPAIGN, closesAt - remainingMs)).toBe(expected);
  });
});

describe('formatDeadline', () => {
  it('names the last open date', () => {
    expect(formatDeadline(CAMPAIGN, closesAt - 1)).toBe('Closes 24 Jan');
  });

  it('names the same date once it has passed', () => {
    expect(formatDeadline(CAMPAIGN, closesAt)).toBe('Closed 24 Jan');
  });

  it('names the date on which an editor closed the campaign', () => {
    const campaign = { ...CAMPAIGN, state: 'closed', closesAt: closesAt - 10 * DAY_MS + HOUR_MS };
    expect(formatDeadline(campaign, closesAt)).toBe('Closed 15 Jan');
  });
});
