import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './common';

export const CODE_LENGTH = 6;
export const CODE_TTL_MS = 10 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_FAILURE_COUNT = 5;
export const CODE_LOCKOUT_MS = 10 * MINUTE_MS;
const MAX_EMAIL_LENGTH = 254;

const removeWhitespace = (text: string) => text.replace(/\s/g, '');

export const emailSchema = z
  .string()
  .transform((text) => removeWhitespace(text).toLowerCase())
  .pipe(z.email('Enter an e-mail address, like name@example.com').max(MAX_EMAIL_LENGTH, 'That address is too long'));

export const codeSchema = z
  .string()
  .transform(removeWhitespace)
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter all six digits'));

export const requestCodeInputSchema = z.object({ email: emailSchema });
export const verifyCodeInputSchema = z.object({ email: emailSchema, code: codeSchema });
export const verifyCodeResultSchema = z.object({ customToken: z.string() });

/** `details` of a callable error with the code `resource-exhausted`. */
export const retryAfterDetailsSchema = z.object({ retryAfterMs: z.number().nonnegative() });

/** `details` of the `permission-denied` error that `verifyCode` throws for a wrong or expired code. */
export const invalidCodeDetailsSchema = z.object({
  remainingAttemptCount: z.number().int().nonnegative(),
  /** Present when this failure began a lockout. */
  retryAfterMs: z.number().nonnegative().optional(),
});
