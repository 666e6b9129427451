import { Timestamp } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getCollection } from '../getCollection';
import { computeKeyedHash } from '../computeKeyedHash';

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
  const documentId = computeKeyedHash(settings, limit.name, subject);
  const reference = getCollection<RateLimitWindow>(firestore, 'rateLimits').doc(documentId);
  await firestore.runTransaction(async (transaction) => {
    const window = (await transaction.get(reference)).data();
    const now = getCurrentTime();
    if (!window || window.expiresAt.toMillis() <= now) {
      transaction.set(reference, { count: 1, expiresAt: Timestamp.fromMillis(now + limit.windowMs) });
      return;
    }
    if (window.count >= limit.maxCount) {
      throw new RefusalError('resource-exhausted', `Rate limit ${limit.name} exceeded: maxCount=${limit.maxCount}`, {
        retryAfterMs: window.expiresAt.toMillis() - now,
      });
    }
    transaction.update(reference, { count: window.count + 1 });
  });
}
