import { STORE_PRODUCT_IDS, type StoreId } from '@elsesaid/domain';
import { Platform } from 'react-native';
import { loadStoreBillingModule } from '../../modules/store-billing';
import type { Billing } from './billing';
import { type PlanOffer, selectPlanOffers } from './storeOffers';

const MANAGE_SUBSCRIPTION_URLS: Record<StoreId, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

export function createDeviceBilling(nativeModule = loadStoreBillingModule()): Billing {
  const store: StoreId = Platform.OS === 'ios' ? 'appStore' : 'playStore';
  // A purchase uses the offer whose terms the user saw.
  let displayedOffers: PlanOffer[] = [];

  async function getStatus() {
    const purchaseIds = new Set(await nativeModule.getPurchaseIds());
    return [...purchaseIds].map((purchaseId) => ({ store, purchaseId }));
  }

  return {
    manageSubscriptionUrl: MANAGE_SUBSCRIPTION_URLS[store],
    getStatus,
    async getPlans() {
      displayedOffers = selectPlanOffers(await nativeModule.getOffers(STORE_PRODUCT_IDS[store]));
      if (displayedOffers.length === 0) throw new Error(`The store lists no plan: store=${store}`);
      return displayedOffers.map(({ plan }) => plan);
    },
    async purchase(planId, accountToken) {
      const offer = displayedOffers.find(({ plan }) => plan.id === planId)?.offer;
      if (!offer) throw new Error(`getPlans returned no plan with planId=${planId}`);
      const result = await nativeModule.purchase(offer.productId, offer.offerId, accountToken);
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', receipt: { store, purchaseId: result.purchaseId } };
    },
    async restore() {
      await nativeModule.syncPurchases();
      return getStatus();
    },
    finishPurchase: ({ purchaseId }) => nativeModule.finishPurchase(purchaseId),
    onPurchaseUpdate(handler) {
      const subscription = nativeModule.addListener('onPurchaseUpdate', handler);
      return () => subscription.remove();
    },
  };
}
