import { SECOND_MS } from '@elsesaid/domain';

export const STORE_TIMEOUT_MS = 8 * SECOND_MS;

/** What a store currently says about one subscription to this app's products. */
export interface StoreSubscription {
  /** Constant across renewals: Apple's original transaction id, or Play's purchase token. */
  purchaseId: string;
  productId: string;
  /** The buyer's `purchaseAccountToken`; null for a purchase made outside the app. */
  accountToken: string | null;
  /** The end of the paid or grace period; null when the subscription's state grants no access. */
  accessExpiresAt: number | null;
  willRenew: boolean;
  isPending: boolean;
  needsAcknowledgement: boolean;
  /** The purchase that this one supersedes after a plan change or a resubscription. */
  replacedPurchaseId: string | null;
}

export interface StoreClient {
  /** Resolves to null when the store knows no such purchase of this app's products, and rejects on an outage. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription | null>;
  /** Present for a store that refunds unacknowledged purchases. */
  acknowledgeSubscription?(subscription: StoreSubscription): Promise<void>;
}
