import { DAY_MS, type PlanId, type Receipt, type StoreId } from '@elsesaid/domain';
import { Platform } from 'react-native';
import type { Billing } from '../mobile/src/platform/billing';
import { type FakePurchase, putFakePurchase } from './server/store/fakePurchase';
import { type FakeStoreControls, fakeStoreControlsSchema } from './server/store/fakeStoreControls';
import type { StackAddress } from './stack/stackAddress';

const PLAN_DURATIONS_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

const createPurchaseId = () => `${Date.now()}${Math.floor(Math.random() * 1e6)}`;

/** A test drives it through `controls` and `setPurchaseState`; a developer through the dev server's /store page. */
export function createFakeBilling({ devServerUrl }: Pick<StackAddress, 'devServerUrl'>) {
  const storeUrl = `${devServerUrl}/store`;
  const store: StoreId = Platform.OS === 'android' ? 'playStore' : 'appStore';
  const controls: FakeStoreControls = {};
  const purchases = new Map<string, FakePurchase>();
  const finishedPurchaseIds = new Set<string>();
  const updateHandlers = new Set<() => void>();

  /** Rejects for `fail`, never settles for `stall`, and returns any other behaviour. */
  async function applyControl<Name extends keyof FakeStoreControls>(name: Name) {
    const response = await fetch(`${storeUrl}/controls`);
    const behavior = controls[name] ?? fakeStoreControlsSchema.parse(await response.json())[name];
    if (behavior === 'fail') throw new Error(`The fake store failed on demand: control=${name}`);
    if (behavior === 'stall') await new Promise(() => undefined);
    return behavior;
  }

  async function storePurchase(purchaseId: string, purchase: FakePurchase) {
    await putFakePurchase(storeUrl, purchaseId, purchase);
    purchases.set(purchaseId, purchase);
  }

  const getStatus = async (): Promise<Receipt[]> => [...purchases.keys()].map((purchaseId) => ({ store, purchaseId }));

  const billing: Billing = {
    manageSubscriptionUrl: storeUrl,
    getStatus,
    async getPlans() {
      const isTrialEligible = (await applyControl('plans')) !== 'withoutTrial' && purchases.size === 0;
      const trial = isTrialEligible ? ({ count: 7, unit: 'day' } as const) : null;
      return [
        { id: 'yearly', displayPrice: '£39.99', priceMicros: 39_990_000, trial },
        { id: 'monthly', displayPrice: '£4.99', priceMicros: 4_990_000, trial: null },
      ];
    },
    async purchase(planId, accountToken) {
      const behavior = await applyControl('purchase');
      if (behavior === 'cancel') return { status: 'cancelled' };
      const purchaseId = createPurchaseId();
      const state = behavior === 'pending' ? 'pending' : 'active';
      const expiresAt = Date.now() + PLAN_DURATIONS_MS[planId];
      await storePurchase(purchaseId, { store, planId, accountToken, state, expiresAt });
      return state === 'pending' ? { status: 'pending' } : { status: 'purchased', receipt: { store, purchaseId } };
    },
    async restore() {
      await applyControl('restore');
      return getStatus();
    },
    async finishPurchase({ purchaseId }) {
      finishedPurchaseIds.add(purchaseId);
    },
    onPurchaseUpdate(handler) {
      updateHandlers.add(handler);
      return () => updateHandlers.delete(handler);
    },
  };

  /** Moves this device's purchases to `state`, as an approval, an expiry or a refund would. */
  async function setPurchaseState(state: FakePurchase['state']) {
    for (const [purchaseId, purchase] of purchases) await storePurchase(purchaseId, { ...purchase, state });
    updateHandlers.forEach((handler) => handler());
  }

  return { ...billing, controls, finishedPurchaseIds, setPurchaseState };
}
