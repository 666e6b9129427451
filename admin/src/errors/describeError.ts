import { MINUTE_MS, SECOND_MS } from '@elsesaid/domain';
import { formatCount } from '../format/formatCount';
import { ApiError } from './ApiError';

const UNEXPECTED_MESSAGE = 'Something went wrong on the server. Try again in a moment.';

// The server words its other refusals for editors.
const MESSAGES_BY_CODE: Record<string, string> = {
  network: 'Couldn’t reach the server. Check your connection and try again.',
  internal: UNEXPECTED_MESSAGE,
  unavailable: 'That service isn’t answering. Try again in a moment.',
  unauthenticated: 'Your session had ended. Sign in, then try again.',
  'permission-denied': 'This account isn’t an editor. Ask the operator for access.',
  aborted: 'Another editor changed this first, so your change wasn’t saved.',
};

function formatWait(waitMs: number): string {
  return waitMs > MINUTE_MS
    ? formatCount(Math.ceil(waitMs / MINUTE_MS), 'minute')
    : formatCount(Math.ceil(waitMs / SECOND_MS), 'second');
}

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_MESSAGE;
  const { retryAfterMs, remainingAttemptCount, issues } = error.details;
  if (retryAfterMs !== undefined) return `Too many attempts. Try again in ${formatWait(retryAfterMs)}.`;
  if (remainingAttemptCount !== undefined)
    return `Code invalid. ${formatCount(remainingAttemptCount, 'attempt')} left.`;
  return issues?.[0]?.message ?? MESSAGES_BY_CODE[error.code] ?? error.message;
}
