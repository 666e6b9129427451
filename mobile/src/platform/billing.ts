import type { PlanId, Receipt } from '@elsesaid/domain';

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month' | 'year';
}

export interface Plan {
  id: PlanId;
  /** The recurring price, formatted by the store in the user's currency. */
  displayPrice: string;
  priceMicros: number;
  /** Null unless this store account is eligible for a free trial. */
  trial: TrialPeriod | null;
}

/** `alreadyOwned` means that the store refused to sell a second subscription to this store account. */
export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'alreadyOwned' };

/** The phone's store. It only collects receipts: the server decides what they grant. A failure rejects. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  manageSubscriptionUrl: string;
  getPlans(): Promise<Plan[]>;
  /** `accountToken` is the user's `purchaseAccountToken`, which the store records in the purchase. */
  purchase(planId: PlanId, accountToken: string): Promise<PurchaseResult>;
  /** Like `getStatus`, after a synchronisation that may ask for the store account's password. */
  restore(): Promise<Receipt[]>;
  /** The receipts of this store account's current and unfinished purchases. It shows no prompt. */
  getStatus(): Promise<Receipt[]>;
  /** Tells the store that the server has recorded the purchase. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Calls `handler` after a renewal, an approval or a purchase outside the app. Returns the unsubscribe function. */
  onPurchaseUpdate(handler: () => void): () => void;
}
