import { createHmac } from 'node:crypto';
import type { Settings } from '../config';

/** An HMAC of `parts`, so that a copy of the database reveals neither codes nor addresses. */
export function computeKeyedHash(settings: Pick<Settings, 'signInCodeSecret'>, ...parts: string[]): string {
  return createHmac('sha256', settings.signInCodeSecret).update(JSON.stringify(parts)).digest('hex');
}
