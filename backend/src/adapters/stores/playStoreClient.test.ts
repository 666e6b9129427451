import { describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../../test/startLoopbackServer';
import { createPlayStoreClient } from './playStoreClient';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.elsesaid/purchases';
const LINE_ITEM = {
  productId: 'elsesaid_pro',
  expiryTime: '2027-02-10T09:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};
const EXPIRY_TIME = Date.parse('2027-02-10T09:00:00.123Z');

async function startClient(reply) {
  const requests = [];
  const apiUrl = await startLoopbackServer(({ method, url, headers }) => {
    requests.push({ method, path: new URL(url).pathname, authorization: headers.get('Authorization') });
    return reply;
  });
  const getAccessToken = async () => 'access-token';
  return { client: createPlayStoreClient({ apiUrl, packageName: 'app.elsesaid', getAccessToken }), requests };
}

async function fetchWithReply({ state = 'ACTIVE', ...overrides } = {}) {
  const { client } = await startClient(
    Response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
      lineItems: [LINE_ITEM],
      ...overrides,
    }),
  );
  return client.fetchSubscription('token');
}

describe('fetchSubscription', () => {
  it('asks about this app, with the token as one path segment', async () => {
    const { client, requests } = await startClient(new Response(null, { status: 404 }));
    await client.fetchSubscription('a/../b?c');

    const path = `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2F..%2Fb%3Fc`;
    expect(requests).toEqual([{ method: 'GET', path, authorization: 'Bearer access-token' }]);
  });

  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants access until the expiry in state %s', async (state) => {
    expect(await fetchWithReply({ state })).toMatchObject({ accessExpiresAt: EXPIRY_TIME, needsAcknowledgement: true });
  });

  it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED'])(
    'neither grants nor acknowledges state %s',
    async (state) => {
      expect(await fetchWithReply({ state })).toMatchObject({ accessExpiresAt: null, needsAcknowledgement: false });
    },
  );

  it('ignores another product', async () => {
    expect(await fetchWithReply({ lineItems: [{ ...LINE_ITEM, productId: 'other_product' }] })).toBeNull();
  });

  it('takes the current plan’s expiry during a deferred plan change', async () => {
    const nextPlan = { productId: 'elsesaid_pro', autoRenewingPlan: { autoRenewEnabled: true } };
    const subscription = await fetchWithReply({ lineItems: [nextPlan, { ...LINE_ITEM, autoRenewingPlan: {} }] });
    expect(subscription).toMatchObject({ accessExpiresAt: EXPIRY_TIME, willRenew: true });
  });

  it.each([
    { state: 'ACTIVE', expected: 'old-token' },
    { state: 'PENDING', expected: null },
    { state: 'PENDING_PURCHASE_CANCELED', expected: null },
  ])('gives replacedPurchaseId=$expected for a plan change in state $state', async ({ state, expected }) => {
    expect((await fetchWithReply({ state, linkedPurchaseToken: 'old-token' })).replacedPurchaseId).toBe(expected);
  });

  it('attributes a resubscription from the Play Store to the previous account', async () => {
    const subscription = await fetchWithReply({
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'previous' } },
    });
    expect(subscription.accountToken).toBe('previous');
  });

  it.each([400, 404, 410])('returns null for a token refused with %i', async (status) => {
    const { client } = await startClient(new Response(null, { status }));
    expect(await client.fetchSubscription('token')).toBeNull();
  });

  it.each([401, 403, 429, 503])('rejects on %i', async (status) => {
    const { client } = await startClient(new Response(null, { status }));
    await expect(client.fetchSubscription('token')).rejects.toThrow(`status=${status}`);
  });
});

describe('acknowledgeSubscription', () => {
  const subscription = { productId: 'elsesaid_pro', purchaseId: 'token' };

  it('posts to the version 1 method', async () => {
    const { client, requests } = await startClient(new Response(null, { status: 204 }));
    await client.acknowledgeSubscription(subscription);

    const path = `${PURCHASES_PATH}/subscriptions/elsesaid_pro/tokens/token:acknowledge`;
    expect(requests).toMatchObject([{ method: 'POST', path }]);
  });

  it('rejects when Play refuses', async () => {
    const { client } = await startClient(new Response(null, { status: 503 }));
    await expect(client.acknowledgeSubscription(subscription)).rejects.toThrow('status=503');
  });
});
