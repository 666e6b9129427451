import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { computeKeyedHash } from '../computeKeyedHash';
import { getCollection } from '../getCollection';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitWindow {
  count: number;
  expiresAt: Timestamp;
}

/** Counts one use of `limit` by `subject`, or throws a `resource-exhausted` refusal with `retryAfterMs`. */
export async function consumeRateLimit(
  { firestore, settings, getCurrentTime }: Pick<ServerServices, 'firestore' | 'settings' | 'getCurrentTime'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = getCurrentTime();
  const windowEndsAt = now - (now % limit.windowMs) + limit.windowMs;
  const documentId = computeKeyedHash(settings, limit.name, subject, String(windowEndsAt));
  const reference = getCollection<RateLimitWindow>(firestore, 'rateLimits').doc(documentId);

  // An increment takes no lock, so a burst is refused at once instead of queueing on a transaction.
  await reference.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEndsAt) },
    { merge: true },
  );
  const count: number = (await reference.get()).get('count');
  if (count > limit.maxCount) {
    throw new RefusalError('resource-exhausted', `Rate limit ${limit.name} exceeded: maxCount=${limit.maxCount}`, {
      retryAfterMs: windowEndsAt - now,
    });
  }
}
