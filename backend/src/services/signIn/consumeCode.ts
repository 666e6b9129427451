import { CODE_LOCKOUT_MS, CODE_TTL_MS, DAY_MS, MAX_CODE_FAILURE_COUNT, MINUTE_MS } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import {
  computeCodeHash,
  refuseUntil,
  type SignInRecord,
  type SignInServices,
  updateSignInRecord,
} from './signInRecord';

export const MAX_DAILY_FAILURE_COUNT = 20;
const GUESSES_PER_CLIENT: RateLimit = { name: 'codeGuessesPerClient', maxCount: 100, windowMs: 10 * MINUTE_MS };

export interface CodeAttempt {
  email: string;
  code: string;
  clientAddress: string;
}

function addFailure(record: SignInRecord, now: number): SignInRecord {
  const failureTimes = [...record.failureTimes.filter((time) => time > now - DAY_MS), now];
  if (failureTimes.length >= MAX_DAILY_FAILURE_COUNT) {
    const lockedUntil = Math.max(Math.min(...failureTimes) + DAY_MS, now + CODE_LOCKOUT_MS);
    return { code: null, failureCount: 0, failureTimes, lockedUntil };
  }
  if (record.failureCount + 1 >= MAX_CODE_FAILURE_COUNT) {
    return { code: null, failureCount: 0, failureTimes, lockedUntil: now + CODE_LOCKOUT_MS };
  }
  return { ...record, failureCount: record.failureCount + 1, failureTimes };
}

function describeFailure({ failureCount, failureTimes, lockedUntil }: SignInRecord, now: number) {
  if (lockedUntil > now) return { remainingAttemptCount: 0, retryAfterMs: lockedUntil - now };
  return {
    remainingAttemptCount: Math.min(
      MAX_CODE_FAILURE_COUNT - failureCount,
      MAX_DAILY_FAILURE_COUNT - failureTimes.length,
    ),
  };
}

/** Resolves when `code` proves control of `email`, and makes the code unusable; otherwise throws a refusal. */
export async function consumeCode(
  services: SignInServices,
  { email, code, clientAddress }: CodeAttempt,
): Promise<void> {
  await consumeRateLimit(services, GUESSES_PER_CLIENT, clientAddress);

  const hash = computeCodeHash(services, email, code);
  const { failure } = await updateSignInRecord(services, email, (record, now) => {
    refuseUntil(record.lockedUntil, now, 'The address is locked after too many failures');
    if (record.code?.hash === hash && now < record.code.issuedAt + CODE_TTL_MS) {
      return { record: { ...record, code: null, failureCount: 0 }, failure: null };
    }
    const failedRecord = addFailure(record, now);
    return { record: failedRecord, failure: describeFailure(failedRecord, now) };
  });
  if (failure) throw new RefusalError('permission-denied', 'Code invalid', failure);
}
