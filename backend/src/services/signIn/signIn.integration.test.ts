import { CODE_LOCKOUT_MS, CODE_RESEND_INTERVAL_MS, CODE_TTL_MS, HOUR_MS } from '@elsesaid/domain';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { MAX_DAILY_FAILURE_COUNT } from './consumeCode';
import { requestCode, REQUESTS_PER_ADDRESS, REQUESTS_PER_CLIENT } from './requestCode';
import { verifyCode } from './verifyCode';

const EMAIL = 'ada@example.test';
const WRONG_CODE = 'wrong';
const clientAddress = 'client-1';

async function receiveCode(services, email = EMAIL) {
  await requestCode(services, { email, clientAddress });
  return services.sentMails.at(-1).text.match(/\d{6}/)[0];
}

const submitCode = (services, code, email = EMAIL) => verifyCode(services, { email, code, clientAddress });
const submitWrongCode = (services) => submitCode(services, WRONG_CODE).catch((error) => error);

async function submitWrongCodes(services, count) {
  for (let index = 0; index < count; index++) await submitWrongCode(services);
}

async function signIn(services, email = EMAIL) {
  const { customToken } = await submitCode(services, await receiveCode(services, email), email);
  return decodeJwt(customToken).uid;
}

describe('verifyCode', () => {
  it('creates a free user at the first sign-in', async () => {
    const services = createTestServices();
    const userId = await signIn(services);
    const user = await services.firestore.doc(`users/${userId}`).get();
    expect(user.data()).toMatchObject({ id: userId, email: EMAIL, tier: 'free', proExpiresAt: null });
  });

  it('returns the same user at the next sign-in', async () => {
    const services = createTestServices();
    expect(await signIn(services)).toBe(await signIn(services));
  });

  it('ignores an Auth e-mail that another user has claimed', async () => {
    const services = createTestServices();
    const otherUserId = await signIn(services, 'other@example.test');
    await services.auth.updateUser(otherUserId, { email: EMAIL });
    expect(await signIn(services)).not.toBe(otherUserId);
  });

  it('answers a wrong code with "Code invalid" and the remaining attempts', async () => {
    const services = createTestServices();
    await receiveCode(services);
    expect(await submitWrongCode(services)).toMatchObject({
      message: 'Code invalid',
      details: { remainingAttemptCount: 4 },
    });
  });

  it('answers alike for an address with and without an account', async () => {
    const [withAccount, withoutAccount] = [createTestServices(), createTestServices()];
    await signIn(withAccount);
    expect({ ...(await submitWrongCode(withAccount)) }).toEqual({ ...(await submitWrongCode(withoutAccount)) });
  });

  it('accepts a code once, also in parallel', async () => {
    const services = createTestServices();
    const code = await receiveCode(services);
    const results = await Promise.allSettled([1, 2, 3].map(() => submitCode(services, code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('refuses a code after 10 minutes', async () => {
    const services = createTestServices();
    const code = await receiveCode(services);
    services.advanceTime(CODE_TTL_MS);
    await expect(submitCode(services, code)).rejects.toThrow('Code invalid');
  });

  it('refuses the right code for 10 minutes after 5 failures', async () => {
    const services = createTestServices();
    const code = await receiveCode(services);
    await submitWrongCodes(services, 5);
    await expect(submitCode(services, code)).rejects.toMatchObject({ details: { retryAfterMs: CODE_LOCKOUT_MS } });
  });

  it('signs in again when the lockout has ended', async () => {
    const services = createTestServices();
    await submitWrongCodes(services, 5);
    services.advanceTime(CODE_LOCKOUT_MS);
    expect(await signIn(services)).toEqual(expect.any(String));
  });

  it('counts exactly 5 of 50 parallel guesses', async () => {
    const services = createTestServices();
    await receiveCode(services);
    const errors = await Promise.all(Array.from({ length: 50 }, () => submitWrongCode(services)));
    const expectedCodes = [...Array(5).fill('permission-denied'), ...Array(45).fill('resource-exhausted')];
    expect(errors.map(({ code }) => code).sort()).toEqual(expectedCodes);
  });

  it('locks the address for the rest of the day at the daily failure cap', async () => {
    const services = createTestServices();
    for (let failureCount = 0; failureCount < MAX_DAILY_FAILURE_COUNT; failureCount += 5) {
      await submitWrongCodes(services, 5);
      services.advanceTime(CODE_LOCKOUT_MS);
    }
    expect((await submitWrongCode(services)).details.retryAfterMs).toBeGreaterThan(23 * HOUR_MS);
  });
});

describe('requestCode', () => {
  it('stores neither the code nor the address', async () => {
    const services = createTestServices();
    const code = await receiveCode(services);
    const [record] = (await services.firestore.collection('signInCodes').get()).docs;
    expect(JSON.stringify([record.id, record.data()])).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
  });

  it('keeps the failure count', async () => {
    const services = createTestServices();
    await submitWrongCodes(services, 3);
    await receiveCode(services);
    expect((await submitWrongCode(services)).details).toEqual({ remainingAttemptCount: 1 });
  });

  it('refuses during a lockout, with the remaining time', async () => {
    const services = createTestServices();
    await submitWrongCodes(services, 5);
    services.advanceTime(1000);
    await expect(receiveCode(services)).rejects.toMatchObject({ details: { retryAfterMs: CODE_LOCKOUT_MS - 1000 } });
  });

  it('refuses a second code within the resend interval', async () => {
    const services = createTestServices();
    await receiveCode(services);
    await expect(receiveCode(services)).rejects.toMatchObject({ details: { retryAfterMs: CODE_RESEND_INTERVAL_MS } });
  });

  it('limits requests per address', async () => {
    const services = createTestServices();
    for (let index = 0; index < REQUESTS_PER_ADDRESS.maxCount; index++) {
      await receiveCode(services);
      services.advanceTime(CODE_RESEND_INTERVAL_MS);
    }
    await expect(receiveCode(services)).rejects.toThrow(REQUESTS_PER_ADDRESS.name);
  });

  it('limits requests per client', async () => {
    const services = createTestServices();
    for (let index = 0; index < REQUESTS_PER_CLIENT.maxCount; index++)
      await receiveCode(services, `user${index}@example.test`);
    await expect(receiveCode(services)).rejects.toThrow(REQUESTS_PER_CLIENT.name);
  });

  it('keeps the earlier code when the mail server is down', async () => {
    const services = createTestServices();
    const code = await receiveCode(services);
    services.advanceTime(CODE_RESEND_INTERVAL_MS);
    const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };
    await expect(receiveCode({ ...services, mailer })).rejects.toMatchObject({ code: 'unavailable' });
    await expect(submitCode(services, code)).resolves.toHaveProperty('customToken');
  });
});
