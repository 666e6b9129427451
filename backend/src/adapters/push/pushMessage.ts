import { HOUR_MS, type PushAlert } from '@elsesaid/domain';

/** How long FCM and APNs hold a message for a device that is offline. */
export const PUSH_TTL_MS = 12 * HOUR_MS;

export interface PushMessage extends PushAlert {
  /** On the device, a message replaces an earlier one with the same id. */
  id: string;
}

/** A token in neither list was accepted, or was refused for a reason that a retry would not change. */
export interface PushResult {
  /** Tokens that will never work again. */
  deadTokens: string[];
  /** Tokens that failed because of an outage or a rate limit. */
  retryableTokens: string[];
}

export type SendToTokens = (tokens: string[], message: PushMessage) => Promise<PushResult>;
