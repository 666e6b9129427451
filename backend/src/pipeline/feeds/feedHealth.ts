import { DAY_MS, type FeedHealth, HOUR_MS, MINUTE_MS, SECOND_MS } from '@elsesaid/domain';
import type { FetchError } from './fetchError';
import type { FeedItem } from './parseFeed';

const STALE_FEED_AGE_MS = 7 * DAY_MS;
// Half the poll interval, so that a single error skips no poll.
const MIN_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_BACKOFF_MS = 6 * HOUR_MS;
const MAX_RETRY_AFTER_MS = DAY_MS;

export const NEW_FEED_HEALTH: FeedHealth = {
  lastSuccessAt: null,
  newestItemAt: null,
  isStale: false,
  consecutiveErrorCount: 0,
  lastError: null,
  retryAt: null,
};

/** Returns the wait that a `Retry-After` header asks for, in seconds or as a date; 0 when it is absent or invalid. */
export function parseRetryAfterMs(header: string | null, now: number): number {
  if (!header) return 0;
  const waitMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return waitMs > 0 ? Math.min(waitMs, MAX_RETRY_AFTER_MS) : 0;
}

/** Returns the latest date of `items` that is not in the future, or null. */
export function findNewestItemTime(items: Pick<FeedItem, 'publishedAt'>[], now: number): number | null {
  const times = items.flatMap(({ publishedAt }) => (publishedAt !== null && publishedAt <= now ? publishedAt : []));
  return times.length > 0 ? Math.max(...times) : null;
}

export function isFeedStale(newestItemAt: number | null, now: number): boolean {
  return newestItemAt !== null && now - newestItemAt > STALE_FEED_AGE_MS;
}

export function applyPollSuccess(health: FeedHealth, items: Pick<FeedItem, 'publishedAt'>[], now: number): FeedHealth {
  const newestItemAt = findNewestItemTime([...items, { publishedAt: health.newestItemAt }], now);
  const isStale = isFeedStale(newestItemAt, now);
  return { ...health, lastSuccessAt: now, newestItemAt, isStale, consecutiveErrorCount: 0, retryAt: null };
}

export function applyPollFailure(health: FeedHealth, error: FetchError, now: number): FeedHealth {
  const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** health.consecutiveErrorCount, MAX_BACKOFF_MS);
  return {
    ...health,
    consecutiveErrorCount: health.consecutiveErrorCount + 1,
    lastError: { code: error.code, message: error.message, occurredAt: now },
    retryAt: now + Math.max(backoffMs, parseRetryAfterMs(error.retryAfter, now)),
  };
}
