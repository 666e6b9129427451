import { jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../../test/startLoopbackServer';
import { createAppStoreClient } from './appStoreClient';

const EXPIRY_TIME = 1_800_000_000_000;
const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const signPayload = (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

async function createLastTransaction({ id = '1000', status = 1, transaction = {}, renewal = {} } = {}) {
  return {
    status,
    originalTransactionId: id,
    signedTransactionInfo: await signPayload({
      bundleId: 'app.elsesaid',
      productId: 'elsesaid_pro_monthly',
      expiresDate: EXPIRY_TIME,
      appAccountToken: ACCOUNT_TOKEN.toUpperCase(),
      ...transaction,
    }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
  };
}

async function createReply(...transactions) {
  const lastTransactions = await Promise.all(transactions.map(createLastTransaction));
  return Response.json({ data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] });
}

const createErrorReply = (status) => Response.json({ errorCode: status * 10_000 }, { status });

async function startClient(productionReply, sandboxReply = createErrorReply(404)) {
  const requests = [];
  const url = await startLoopbackServer((request) => {
    requests.push({ path: new URL(request.url).pathname, authorization: request.headers.get('Authorization') });
    return request.url.includes('/sandbox/') ? sandboxReply : productionReply;
  });
  const client = createAppStoreClient({
    productionUrl: `${url}/production`,
    sandboxUrl: `${url}/sandbox`,
    bundleId: 'app.elsesaid',
    issuerId: 'issuer',
    keyId: 'key',
    privateKey,
  });
  return { client, requests };
}

describe('fetchSubscription', () => {
  it('authenticates with an ES256 token for the app', async () => {
    const { client, requests } = await startClient(await createReply({}));
    await client.fetchSubscription('2000');

    const token = requests[0].authorization.replace('Bearer ', '');
    const claims = { issuer: 'issuer', audience: 'appstoreconnect-v1', requiredClaims: ['exp', 'iat'] };
    expect(await jwtVerify(token, publicKey, claims)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key' },
      payload: { bid: 'app.elsesaid' },
    });
  });

  it('identifies a renewal by its original transaction', async () => {
    const { client, requests } = await startClient(await createReply({ id: '1000' }));

    expect(await client.fetchSubscription('2000')).toMatchObject({ purchaseId: '1000', accountToken: ACCOUNT_TOKEN });
    expect(requests.map(({ path }) => path)).toEqual(['/production/inApps/v1/subscriptions/2000']);
  });

  it.each([
    { name: 'active', input: { status: 1 }, expected: EXPIRY_TIME },
    { name: 'expired', input: { status: 2 }, expected: null },
    { name: 'in billing retry', input: { status: 3 }, expected: null },
    { name: 'in grace', input: { status: 4, renewal: { gracePeriodExpiresDate: 5 } }, expected: 5 },
    { name: 'revoked', input: { status: 5 }, expected: null },
    { name: 'active with a revocation date', input: { transaction: { revocationDate: 1 } }, expected: null },
  ])('gives accessExpiresAt=$expected when $name', async ({ input, expected }) => {
    const { client } = await startClient(await createReply(input));
    expect((await client.fetchSubscription('1000')).accessExpiresAt).toBe(expected);
  });

  it.each([
    { name: 'app', transaction: { bundleId: 'app.other' } },
    { name: 'product', transaction: { productId: 'other_product' } },
  ])('ignores a subscription to another $name', async ({ transaction }) => {
    const { client } = await startClient(await createReply({ transaction }));
    expect(await client.fetchSubscription('1000')).toBeNull();
  });

  it('prefers the subscription that grants access when given the id of a renewal', async () => {
    const { client } = await startClient(await createReply({ id: '1000', status: 2 }, { id: '3000' }));
    expect((await client.fetchSubscription('3001')).purchaseId).toBe('3000');
  });

  it('reports the refund of a purchase although the customer has another that is active', async () => {
    const { client } = await startClient(await createReply({ id: '1000', status: 5 }, { id: '3000' }));
    expect(await client.fetchSubscription('1000')).toMatchObject({ purchaseId: '1000', accessExpiresAt: null });
  });

  it.each([401, 404])('asks the sandbox when production answers %i', async (status) => {
    const { client } = await startClient(createErrorReply(status), await createReply({}));
    expect((await client.fetchSubscription('1000')).accessExpiresAt).toBe(EXPIRY_TIME);
  });

  it.each([400, 404])('returns null for a transaction refused with %i', async (status) => {
    const { client } = await startClient(createErrorReply(status));
    expect(await client.fetchSubscription('1000')).toBeNull();
  });

  it.each([401, 429, 500])('rejects when both environments answer %i', async (status) => {
    const { client } = await startClient(createErrorReply(status), createErrorReply(status));
    await expect(client.fetchSubscription('1000')).rejects.toThrow(`status=${status}`);
  });

  it('rejects a reply of another shape', async () => {
    const { client } = await startClient(Response.json({ maintenance: true }));
    await expect(client.fetchSubscription('1000')).rejects.toThrow('data');
  });
});
