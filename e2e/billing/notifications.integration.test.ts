import { describe, expect, it } from 'vitest';
import { createBillingJobs } from '../../backend/src/jobs/billingJobs';
import { createAppStoreNotificationApp } from '../../backend/src/routes/billingFunctions';
import { encodeUnsignedJws } from '../../dev/server/store/storeReplies';
import { createBillingTest, createSubscribedTest, FREE, PERIOD_END, PERIOD_MS, PRO } from './createBillingTest';

function postToAppStoreRoute(services, body) {
  return createAppStoreNotificationApp(() => services).request('/', { method: 'POST', body });
}

const createAppStoreBody = (payload) => JSON.stringify({ signedPayload: encodeUnsignedJws(payload) });

// Each notification claims a renewal, whatever the store itself says.
const NOTIFIERS = {
  async appStore(services, { purchaseId }) {
    const transaction = { originalTransactionId: purchaseId, expiresDate: PERIOD_END + PERIOD_MS };
    const data = { signedTransactionInfo: encodeUnsignedJws(transaction) };
    const response = await postToAppStoreRoute(services, createAppStoreBody({ notificationType: 'DID_RENEW', data }));
    if (!response.ok) throw new Error(`Notification failed: status=${response.status}`);
  },
  playStore(services, { purchaseId }) {
    const notification = { subscriptionNotification: { notificationType: 2, purchaseToken: purchaseId } };
    const message = { data: Buffer.from(JSON.stringify(notification)).toString('base64') };
    return createBillingJobs(() => services).playNotifications.run({ data: { message } });
  },
};

describe.each(Object.entries(NOTIFIERS))('a notification from %s', (store, sendNotification) => {
  it('grants a purchase that the app never reported', async () => {
    const { ada, services, buyPlan, readEntitlement } = await createBillingTest(store);

    await sendNotification(services, buyPlan(ada));
    expect(await readEntitlement(ada)).toEqual(PRO);
  });

  it('extends nothing when it is forged or repeated', async () => {
    const { ada, receipt, services, readEntitlement } = await createSubscribedTest(store);

    await sendNotification(services, receipt);
    await sendNotification(services, receipt);
    expect(await readEntitlement(ada)).toEqual(PRO);
  });

  it('applies the refund when a renewal is delivered after it', async () => {
    const { ada, receipt, services, updateStorePurchase, readEntitlement } = await createSubscribedTest(store);
    updateStorePurchase(receipt, { state: 'refunded' });

    await sendNotification(services, receipt);
    expect(await readEntitlement(ada)).toEqual(FREE);
  });

  it('fails during a store outage, so that it is delivered again', async () => {
    const { ada, services, buyPlan, failingMethods } = await createBillingTest(store);
    failingMethods.add('GET');

    await expect(sendNotification(services, buyPlan(ada))).rejects.toThrow('failed');
  });
});

describe('the App Store route', () => {
  const createBodyWithId = (originalTransactionId) =>
    createAppStoreBody({ data: { signedTransactionInfo: encodeUnsignedJws({ originalTransactionId }) } });

  it.each([
    { name: 'a test notification', body: createAppStoreBody({ notificationType: 'TEST', data: {} }), expected: 204 },
    { name: 'text that is not JSON', body: 'hello', expected: 400 },
    { name: 'a payload that is not a JWS', body: '{"signedPayload":"a.b.c"}', expected: 400 },
    { name: 'a JWS whose payload is not an object', body: createAppStoreBody('hello'), expected: 400 },
    { name: 'a malformed transaction id', body: createBodyWithId('../1'), expected: 400 },
    { name: 'an oversized body', body: 'x'.repeat(200_000), expected: 413 },
  ])('answers $name with $expected', async ({ body, expected }) => {
    expect((await postToAppStoreRoute({}, body)).status).toBe(expected);
  });
});
