export interface RefusalDetails {
  /** The input field that `message` concerns. */
  field?: string;
  issues?: { path: string; message: string }[];
  retryAfterMs?: number;
  remainingAttemptCount?: number;
}

/** A failed request. `code` is the server's refusal code, `internal`, or `network` when no answer arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

export const hasErrorCode = (error: unknown, code: string) => error instanceof ApiError && error.code === code;
