import { invalidCodeDetailsSchema, retryAfterDetailsSchema } from '@elsesaid/domain';
import { ApiError, hasErrorCode, isOfflineError } from '../api/apiError';
import { formatCount } from '../format/formatCount';
import { formatCountdown } from '../format/formatTime';

export interface SignInProblem {
  message: string;
  detail?: string;
}

/** The wait that the server imposes with `error`, or 0. */
export function getRetryAfterMs(error: unknown): number {
  if (!(error instanceof ApiError)) return 0;
  return retryAfterDetailsSchema.safeParse(error.details).data?.retryAfterMs ?? 0;
}

/** `waitMs` is what remains of the error's wait. Returns null when there is nothing left to tell. */
export function describeSignInError(error: unknown, waitMs: number): SignInProblem | null {
  if (!error) return null;
  const wait = waitMs > 0 ? `Try again in ${formatCountdown(waitMs)}` : undefined;

  if (hasErrorCode(error, 'permission-denied')) {
    const attemptCount = invalidCodeDetailsSchema.safeParse(error.details).data?.remainingAttemptCount;
    const nextStep = attemptCount ? `${formatCount(attemptCount, 'try', 'tries')} left` : 'Ask for a new code';
    return { message: 'Code invalid', detail: wait ?? nextStep };
  }
  if (getRetryAfterMs(error) > 0) return wait ? { message: 'Too many tries', detail: wait } : null;
  if (isOfflineError(error)) {
    return { message: 'Couldn’t reach Elsesaid', detail: 'Check your connection and try again.' };
  }
  if (hasErrorCode(error, 'unavailable'))
    return { message: 'Couldn’t send the code', detail: 'Try again in a moment.' };
  return { message: 'Something went wrong', detail: 'Try again in a moment.' };
}
