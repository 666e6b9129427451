import { CODE_LENGTH, CODE_RESEND_INTERVAL_MS, CODE_TTL_MS, HOUR_MS, MINUTE_MS } from '@elsesaid/domain';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import type { Mail } from '../../adapters/mailer';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { computeCodeHash, refuseUntil, type SignInServices, updateSignInRecord } from './signInRecord';

export const REQUESTS_PER_ADDRESS: RateLimit = { name: 'codeRequestsPerAddress', maxCount: 10, windowMs: HOUR_MS };
export const REQUESTS_PER_CLIENT: RateLimit = { name: 'codeRequestsPerClient', maxCount: 30, windowMs: 10 * MINUTE_MS };

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Elsesaid code`,
    text: [
      `Your Elsesaid code is ${code}.`,
      `It works once, for ${CODE_TTL_MS / MINUTE_MS} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

/** Replaces the address's code and mails it. The failure count and a running lockout are kept. */
export async function requestCode(
  services: SignInServices & Pick<ServerServices, 'mailer'>,
  { email, clientAddress }: { email: string; clientAddress: string },
): Promise<void> {
  await consumeRateLimit(services, REQUESTS_PER_CLIENT, clientAddress);
  await consumeRateLimit(services, REQUESTS_PER_ADDRESS, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = computeCodeHash(services, email, code);
  const { previousCode } = await updateSignInRecord(services, email, (record, now) => {
    refuseUntil(record.lockedUntil, now, 'The address is locked after too many failures');
    if (record.code) refuseUntil(record.code.issuedAt + CODE_RESEND_INTERVAL_MS, now, 'A code was sent moments ago');
    return { record: { ...record, code: { hash, issuedAt: now } }, previousCode: record.code };
  });

  try {
    await services.mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    logger.error(`Sending a sign-in code failed: code=${(error as NodeJS.ErrnoException).code}`);
    await updateSignInRecord(services, email, (record) => ({
      record: record.code?.hash === hash ? { ...record, code: previousCode } : record,
    }));
    throw new RefusalError('unavailable', 'The mail server did not accept the message');
  }
}
