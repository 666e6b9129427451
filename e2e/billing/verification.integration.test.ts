import { DAY_MS } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { releaseUserPurchases } from '../../backend/src/services/billing/releaseUserPurchases';
import { verifyReceipt } from '../../backend/src/services/billing/verifyReceipt';
import { VERIFICATION_RATE_LIMIT } from '../../backend/src/services/billing/verifySubscription';
import { storeUser } from '../../backend/test/fixtures';
import { subscribeTestUser } from '../../dev/server/store/subscribeTestUser';
import { createBillingTest, createSubscribedTest, FREE, PERIOD_END, PERIOD_MS, PRO } from './createBillingTest';

async function deleteAccount({ services }, user) {
  await services.firestore.doc(`users/${user.id}`).delete();
  await releaseUserPurchases(services, user.id);
}

describe.each(['appStore', 'playStore'])('%s', (store) => {
  it('grants Pro until the expiry that the store reports', async () => {
    const { ada, buyPlan, submitReceipts, readEntitlement } = await createBillingTest(store);

    expect(await submitReceipts(ada, buyPlan(ada))).toEqual({ entitlement: PRO, outcomes: ['active'] });
    expect(await readEntitlement(ada)).toEqual(PRO);
  });

  it('grants nothing for a receipt that the store does not know', async () => {
    const { ada, submitReceipts } = await createBillingTest(store);
    expect(await submitReceipts(ada, { store, purchaseId: '999' })).toEqual({
      entitlement: FREE,
      outcomes: ['unknown'],
    });
  });

  it.each([
    {
      name: 'renewal',
      changes: { expiresAt: PERIOD_END + PERIOD_MS },
      expected: { ...PRO, proExpiresAt: PERIOD_END + PERIOD_MS },
    },
    {
      name: 'grace period',
      changes: { state: 'gracePeriod', expiresAt: PERIOD_END + DAY_MS },
      expected: { ...PRO, proExpiresAt: PERIOD_END + DAY_MS },
    },
    { name: 'cancellation', changes: { state: 'cancelled' }, expected: { ...PRO, proWillRenew: false } },
    { name: 'refund', changes: { state: 'refunded' }, expected: FREE },
    { name: 'failed payment', changes: { state: 'onHold' }, expected: FREE },
    { name: 'expiry', changes: { state: 'expired' }, expected: FREE },
  ])('applies $name without a receipt from the device', async ({ changes, expected }) => {
    const { ada, receipt, updateStorePurchase, submitReceipts, readEntitlement } = await createSubscribedTest(store);
    updateStorePurchase(receipt, changes);

    await submitReceipts(ada);
    expect(await readEntitlement(ada)).toEqual(expected);
  });

  it('keeps proExpiresAt during a store outage', async () => {
    const { ada, receipt, failingMethods, submitReceipts, readEntitlement } = await createSubscribedTest(store);
    failingMethods.add('GET');

    expect(await submitReceipts(ada, receipt)).toEqual({ entitlement: PRO, outcomes: ['unavailable'] });
    expect(await readEntitlement(ada)).toEqual(PRO);
  });

  it('gives a borrowed receipt to its buyer, even when the borrower presents it first', async () => {
    const { ada, bob, buyPlan, submitReceipts, readEntitlement } = await createBillingTest(store);

    expect(await submitReceipts(bob, buyPlan(ada))).toEqual({ entitlement: FREE, outcomes: ['otherAccount'] });
    expect(await readEntitlement(ada)).toEqual(PRO);
  });
});

describe('ownership', () => {
  it('does not extend access when a receipt is replayed', async () => {
    const { ada, receipt, services, submitReceipts } = await createSubscribedTest('appStore');
    services.advanceTime(DAY_MS);
    expect((await submitReceipts(ada, receipt, receipt)).entitlement).toEqual(PRO);
  });

  it('restores a deleted account’s purchase to one other account only', async () => {
    const test = await createSubscribedTest('appStore');
    await deleteAccount(test, test.ada);
    const carol = await storeUser(test.services, { id: 'carol' });

    expect(await test.submitReceipts(test.bob, test.receipt)).toEqual({ entitlement: PRO, outcomes: ['active'] });
    expect(await test.submitReceipts(carol, test.receipt)).toEqual({ entitlement: FREE, outcomes: ['otherAccount'] });
  });

  it('stores nothing for a deleted account when its subscription renews', async () => {
    const test = await createSubscribedTest('playStore');
    await deleteAccount(test, test.ada);

    await verifyReceipt(test.services, test.receipt, null);
    expect((await test.services.firestore.collection('purchases').get()).size).toBe(0);
  });

  it('gives a purchase made outside the app to exactly one of two concurrent claimants', async () => {
    const { ada, bob, buyPlan, submitReceipts } = await createBillingTest('appStore');
    const receipt = buyPlan(null);

    const results = await Promise.all([submitReceipts(ada, receipt), submitReceipts(bob, receipt)]);
    expect(results.map(({ entitlement }) => entitlement.tier).sort()).toEqual(['free', 'pro']);
  });

  it('moves a subscription to the account that pays for it anew with the same Apple account', async () => {
    const { ada, bob, receipt, updateStorePurchase, submitReceipts, readEntitlement } =
      await createSubscribedTest('appStore');
    updateStorePurchase(receipt, { accountToken: bob.purchaseAccountToken });

    await submitReceipts(bob, receipt);
    expect([await readEntitlement(ada), await readEntitlement(bob)]).toEqual([FREE, PRO]);
  });

  it('refuses a deleted account', async () => {
    const test = await createSubscribedTest('appStore');
    await deleteAccount(test, test.ada);
    await expect(test.submitReceipts(test.ada, test.receipt)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('plan changes', () => {
  it('follows an App Store change to the yearly plan', async () => {
    const { ada, receipt, updateStorePurchase, submitReceipts } = await createSubscribedTest('appStore');
    const expiresAt = PERIOD_END + 335 * DAY_MS;
    updateStorePurchase(receipt, { planId: 'yearly', expiresAt });

    expect((await submitReceipts(ada, receipt)).entitlement).toEqual({ ...PRO, proExpiresAt: expiresAt });
  });

  it('ends the Play purchase that a new one replaces, even if the old token is presented again', async () => {
    const { ada, receipt, buyPlan, submitReceipts } = await createSubscribedTest('playStore');
    const expiresAt = PERIOD_END - DAY_MS;
    await submitReceipts(ada, buyPlan(ada, { replacedPurchaseId: receipt.purchaseId, expiresAt }));

    const expected = { entitlement: { ...PRO, proExpiresAt: expiresAt }, outcomes: ['inactive'] };
    expect(await submitReceipts(ada, receipt)).toEqual(expected);
  });

  it('keeps access from one store when the other refunds', async () => {
    const { ada, receipt, buyPlan, updateStorePurchase, submitReceipts } = await createSubscribedTest('appStore');
    await submitReceipts(ada, buyPlan(ada, { store: 'playStore' }));
    updateStorePurchase(receipt, { state: 'refunded' });

    expect((await submitReceipts(ada, receipt)).entitlement).toEqual(PRO);
  });
});

describe('Play acknowledgement', () => {
  it('follows a verified purchase', async () => {
    const { receipt, getStorePurchase } = await createSubscribedTest('playStore');
    expect(getStorePurchase(receipt).isAcknowledged).toBe(true);
  });

  it('is withheld from a pending purchase, as is access', async () => {
    const { ada, buyPlan, submitReceipts, getStorePurchase } = await createBillingTest('playStore');
    const receipt = buyPlan(ada, { state: 'pending' });

    expect(await submitReceipts(ada, receipt)).toEqual({ entitlement: FREE, outcomes: ['pending'] });
    expect(getStorePurchase(receipt).isAcknowledged).toBeUndefined();
  });
});

it('discards an answer that arrives after a newer one', async () => {
  const { ada, receipt, services, updateStorePurchase, submitReceipts, readEntitlement } =
    await createSubscribedTest('appStore');
  const slowClient = {
    async fetchSubscription(purchaseId) {
      const answerBeforeRefund = await services.appStores.appStore.fetchSubscription(purchaseId);
      services.advanceTime(1);
      updateStorePurchase(receipt, { state: 'refunded' });
      await submitReceipts(ada, receipt);
      return answerBeforeRefund;
    },
  };

  await verifyReceipt({ ...services, appStores: { appStore: slowClient } }, receipt, null);
  expect(await readEntitlement(ada)).toEqual(FREE);
});

it('refuses lookups past the rate limit', async () => {
  const { ada, receipt, services, submitReceipts } = await createSubscribedTest('appStore');
  const [rateLimitWindow] = (await services.firestore.collection('rateLimits').get()).docs;
  await rateLimitWindow.ref.update({ count: VERIFICATION_RATE_LIMIT.maxCount });

  await expect(submitReceipts(ada, receipt)).rejects.toMatchObject({ code: 'resource-exhausted' });
});

it('keeps the dev subscriber Pro after the fake store has lost its purchases', async () => {
  const { ada, services, serverUrl, removeStorePurchase, submitReceipts } = await createBillingTest('playStore');
  await subscribeTestUser(services, serverUrl, ada.id);
  removeStorePurchase({ purchaseId: 'test-subscription-ada' });

  expect((await submitReceipts(ada)).entitlement.tier).toBe('pro');
});
