import type { FeedErrorCode } from '@elsesaid/domain';

/** A named failure to fetch or read an outlet's feed or page. */
export class FetchError extends Error {
  constructor(
    readonly code: FeedErrorCode,
    message: string,
    /** The response's `Retry-After` header. */
    readonly retryAfter: string | null = null,
  ) {
    super(message);
  }
}
