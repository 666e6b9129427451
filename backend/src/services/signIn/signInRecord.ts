import { DAY_MS } from '@elsesaid/domain';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { hasErrorCode, RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { computeKeyedHash } from '../computeKeyedHash';
import { getCollection } from '../getCollection';

export type SignInServices = Pick<ServerServices, 'firestore' | 'settings' | 'getCurrentTime'>;

/** The state of one address, whether or not it has an account. */
export interface SignInRecord {
  code: { hash: string; issuedAt: number } | null;
  /** Failures since the last lockout or success. */
  failureCount: number;
  /** The times of the failures in the last 24 hours, oldest first. */
  failureTimes: number[];
  lockedUntil: number;
}

const EMPTY_RECORD: SignInRecord = { code: null, failureCount: 0, failureTimes: [], lockedUntil: 0 };

export function getSignInReference({ firestore, settings }: Omit<SignInServices, 'getCurrentTime'>, email: string) {
  const records = getCollection<SignInRecord & { expiresAt: Timestamp }>(firestore, 'signInCodes');
  return records.doc(computeKeyedHash(settings, 'address', email));
}

export function computeCodeHash({ settings }: SignInServices, email: string, code: string): string {
  return computeKeyedHash(settings, 'code', email, code);
}

export function refuseUntil(allowedAt: number, now: number, reason: string): void {
  if (allowedAt > now) throw new RefusalError('resource-exhausted', reason, { retryAfterMs: allowedAt - now });
}

/**
 * Applies `changeRecord` atomically and returns its result. It retries on a conflicting write instead of locking,
 * because parallel guesses would queue on a transaction's lock long after the lockout has begun.
 */
export async function updateSignInRecord<Change extends { record: SignInRecord }>(
  services: SignInServices,
  email: string,
  changeRecord: (record: SignInRecord, now: number) => Change,
): Promise<Change> {
  const reference = getSignInReference(services, email);
  for (;;) {
    const snapshot = await reference.get();
    const now = services.getCurrentTime();
    const change = changeRecord(snapshot.data() ?? EMPTY_RECORD, now);
    const document = { ...change.record, expiresAt: Timestamp.fromMillis(now + DAY_MS) };
    try {
      if (snapshot.exists) await reference.update(document, { lastUpdateTime: snapshot.updateTime });
      else await reference.create(document);
      return change;
    } catch (error) {
      const isConflict =
        hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION) || hasErrorCode(error, GrpcStatus.ALREADY_EXISTS);
      if (!isConflict) throw error;
    }
  }
}
