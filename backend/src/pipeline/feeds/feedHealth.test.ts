import { DAY_MS, HOUR_MS, MINUTE_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { applyPollFailure, applyPollSuccess, NEW_FEED_HEALTH } from './feedHealth';
import { FetchError } from './fetchError';

const NOW = Date.parse('2027-01-10T09:00:00Z');

it.each([
  { name: 'a first error', errorCount: 0, retryAfter: null, expected: 5 * MINUTE_MS },
  { name: 'a fourth error', errorCount: 3, retryAfter: null, expected: 40 * MINUTE_MS },
  { name: 'thousands of errors', errorCount: 5000, retryAfter: null, expected: 6 * HOUR_MS },
  { name: 'Retry-After in seconds', errorCount: 0, retryAfter: '3600', expected: HOUR_MS },
  { name: 'Retry-After as a date', errorCount: 0, retryAfter: 'Sun, 10 Jan 2027 11:00:00 GMT', expected: 2 * HOUR_MS },
  { name: 'an excessive Retry-After', errorCount: 0, retryAfter: '99999999', expected: DAY_MS },
  { name: 'an invalid Retry-After', errorCount: 0, retryAfter: 'soon', expected: 5 * MINUTE_MS },
])('waits $expected ms after $name', ({ errorCount, retryAfter, expected }) => {
  const health = { ...NEW_FEED_HEALTH, consecutiveErrorCount: errorCount };
  expect(applyPollFailure(health, new FetchError('httpStatus', '', retryAfter), NOW).retryAt).toBe(NOW + expected);
});

it('marks a feed stale when it stays unchanged for more than a week', () => {
  expect(applyPollSuccess({ ...NEW_FEED_HEALTH, newestItemAt: NOW }, [], NOW + 8 * DAY_MS).isStale).toBe(true);
});

it('ignores a future date when it finds the newest item', () => {
  const items = [{ publishedAt: NOW + DAY_MS }, { publishedAt: NOW - HOUR_MS }];
  expect(applyPollSuccess(NEW_FEED_HEALTH, items, NOW).newestItemAt).toBe(NOW - HOUR_MS);
});
