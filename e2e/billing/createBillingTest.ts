import { DAY_MS } from '@elsesaid/domain';
import { Hono } from 'hono';
import { verifySubscription } from '../../backend/src/services/billing/verifySubscription';
import { createTestServices, TEST_START_TIME } from '../../backend/test/createTestServices';
import { storeUser } from '../../backend/test/fixtures';
import { startLoopbackServer } from '../../backend/test/startLoopbackServer';
import { createFakeAppStores } from '../../dev/server/store/createFakeAppStores';
import { createFakeStoreApp } from '../../dev/server/store/createFakeStoreApp';

export const PERIOD_MS = 30 * DAY_MS;
export const PERIOD_END = TEST_START_TIME + PERIOD_MS;
export const FREE = { tier: 'free', proExpiresAt: null, proWillRenew: false };
export const PRO = { tier: 'pro', proExpiresAt: PERIOD_END, proWillRenew: true };

/**
 * The server's services with the real store clients, fake stores on a loopback port, and the free users ada and bob.
 * Requests with a method in `failingMethods` get a 503.
 */
export async function createBillingTest(store) {
  const purchases = new Map();
  const failingMethods = new Set();
  const storeApp = new Hono().route('/store', createFakeStoreApp(purchases));
  const serverUrl = await startLoopbackServer((request) =>
    failingMethods.has(request.method) ? new Response(null, { status: 503 }) : storeApp.fetch(request),
  );
  const services = createTestServices({ appStores: createFakeAppStores(serverUrl) });
  const [ada, bob] = await Promise.all([storeUser(services, { id: 'ada' }), storeUser(services, { id: 'bob' })]);

  return {
    services,
    serverUrl,
    ada,
    bob,
    failingMethods,
    getStorePurchase: (receipt) => purchases.get(receipt.purchaseId),
    updateStorePurchase: (receipt, changes) => Object.assign(purchases.get(receipt.purchaseId), changes),
    removeStorePurchase: (receipt) => purchases.delete(receipt.purchaseId),
    /** Pays in the store only, and returns the receipt. */
    buyPlan(user, overrides = {}) {
      const purchaseId = String(1000 + purchases.size);
      const accountToken = user?.purchaseAccountToken ?? null;
      const purchase = { store, planId: 'monthly', accountToken, state: 'active', expiresAt: PERIOD_END, ...overrides };
      purchases.set(purchaseId, purchase);
      return { store: purchase.store, purchaseId };
    },
    submitReceipts: (user, ...receipts) => verifySubscription(services, user.id, receipts),
    async readEntitlement(user) {
      const { tier, proExpiresAt, proWillRenew } = (await services.firestore.doc(`users/${user.id}`).get()).data();
      return { tier, proExpiresAt, proWillRenew };
    },
  };
}

/** Like `createBillingTest`, after ada has bought and verified `receipt`. */
export async function createSubscribedTest(store) {
  const test = await createBillingTest(store);
  const receipt = test.buyPlan(test.ada);
  await test.submitReceipts(test.ada, receipt);
  return { ...test, receipt };
}
