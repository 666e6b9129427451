import { expect, it } from 'vitest';
import { checkDuePurchases } from '../../backend/src/services/billing/checkDuePurchases';
import { MAX_CHECK_INTERVAL_MS, RECHECK_DELAY_MS } from '../../backend/src/services/billing/recordSubscription';
import { createBillingTest, createSubscribedTest, FREE, PERIOD_END, PERIOD_MS, PRO } from './createBillingTest';

async function runJobAfter(services, durationMs) {
  services.advanceTime(durationMs);
  await checkDuePurchases(services);
}

it('moves an expired subscriber to free and keeps saves and follows', async () => {
  const { ada, receipt, services, updateStorePurchase, readEntitlement } = await createSubscribedTest('appStore');
  const references = ['savedStories/story1', 'follows/privacy'].map((path) =>
    services.firestore.doc(`users/ada/${path}`),
  );
  await Promise.all(references.map((reference) => reference.set({ userId: ada.id })));
  updateStorePurchase(receipt, { state: 'expired' });

  await runJobAfter(services, PERIOD_MS);
  expect(await readEntitlement(ada)).toEqual(FREE);
  expect((await services.firestore.getAll(...references)).map(({ exists }) => exists)).toEqual([true, true]);
});

it('finds a renewal whose notification was lost', async () => {
  const { ada, receipt, services, updateStorePurchase, readEntitlement } = await createSubscribedTest('playStore');
  updateStorePurchase(receipt, { expiresAt: PERIOD_END + PERIOD_MS });

  await runJobAfter(services, PERIOD_MS);
  expect((await readEntitlement(ada)).proExpiresAt).toBe(PERIOD_END + PERIOD_MS);
});

it('finds a renewal that the store completes after the period has ended', async () => {
  const { ada, receipt, services, updateStorePurchase, readEntitlement } = await createSubscribedTest('playStore');
  await runJobAfter(services, PERIOD_MS);
  updateStorePurchase(receipt, { expiresAt: PERIOD_END + PERIOD_MS });

  await runJobAfter(services, RECHECK_DELAY_MS);
  expect((await readEntitlement(ada)).tier).toBe('pro');
});

it('finds a refund whose notification was lost', async () => {
  const { ada, receipt, services, updateStorePurchase, readEntitlement } = await createSubscribedTest('appStore');
  updateStorePurchase(receipt, { state: 'refunded' });

  await runJobAfter(services, MAX_CHECK_INTERVAL_MS);
  expect(await readEntitlement(ada)).toEqual(FREE);
});

it('keeps the paid period during a store outage', async () => {
  const { ada, services, failingMethods, readEntitlement } = await createSubscribedTest('appStore');
  failingMethods.add('GET');

  await runJobAfter(services, MAX_CHECK_INTERVAL_MS);
  expect(await readEntitlement(ada)).toEqual(PRO);
});

it('stops checking an ended purchase that the store has forgotten', async () => {
  const { receipt, services, removeStorePurchase } = await createSubscribedTest('playStore');
  removeStorePurchase(receipt);

  await runJobAfter(services, PERIOD_MS);
  const [purchase] = (await services.firestore.collection('purchases').get()).docs;
  expect(purchase.get('nextCheckAt')).toBeNull();
});

it('repeats a failed acknowledgement, which did not withhold access', async () => {
  const { ada, services, buyPlan, failingMethods, submitReceipts, getStorePurchase } =
    await createBillingTest('playStore');
  const receipt = buyPlan(ada);
  failingMethods.add('POST');
  expect((await submitReceipts(ada, receipt)).entitlement).toEqual(PRO);
  failingMethods.clear();

  await runJobAfter(services, RECHECK_DELAY_MS);
  expect(getStorePurchase(receipt).isAcknowledged).toBe(true);
});
