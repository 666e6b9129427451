import type { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

/** `offline`: no answer arrived. `refused`: the same request would fail again. `server`: a later retry may succeed. */
type ApiErrorKind = 'offline' | 'refused' | 'server';

const REFUSAL_CODES = [
  'invalid-argument',
  'unauthenticated',
  'payment-required',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
];

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(
    /** A Firebase error code without its prefix, `payment-required` for HTTP 402, or `offline`. */
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
    if (code === 'offline') this.kind = 'offline';
    else this.kind = REFUSAL_CODES.includes(code) ? 'refused' : 'server';
  }
}

function isNetworkFailure(error: FirebaseError): boolean {
  // The Functions SDK appends the HTTP status to the message, and the status is 0 when no response arrived.
  if (error instanceof FunctionsError) return error.message.endsWith('[0]');
  // Firestore Lite reports an unreachable server as `unknown`.
  return error.code === 'unknown' || error.code === 'auth/network-request-failed';
}

export function convertFirebaseError(error: FirebaseError): ApiError {
  if (isNetworkFailure(error)) return new ApiError('offline', error.message);
  const details = error instanceof FunctionsError ? error.details : undefined;
  return new ApiError(error.code.replace(/^functions\//, ''), error.message.replace(/ \[\d+\]$/, ''), details);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isOfflineError(error: unknown): boolean {
  return hasErrorCode(error, 'offline');
}
