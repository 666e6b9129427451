import type { Receipt, ReceiptOutcome } from '@elsesaid/domain';
import * as logger from 'firebase-functions/logger';
import type { StoreSubscription } from '../../adapters/stores/storeClient';
import { type BillingServices, isPurchaseActive } from './purchases';
import { recordSubscription } from './recordSubscription';

/**
 * Asks the store about `receipt` and records its answer for the purchase's owner. Without an answer nothing changes.
 * `claimantId` is the user who presented the receipt, or null for a notification or a scheduled check.
 */
export async function verifyReceipt(
  services: BillingServices,
  { store, purchaseId }: Receipt,
  claimantId: string | null,
): Promise<ReceiptOutcome> {
  const storeClient = services.appStores[store];
  const checkedAt = services.getCurrentTime();
  let subscription: StoreSubscription | null;
  try {
    subscription = await storeClient.fetchSubscription(purchaseId);
  } catch (error) {
    logger.error(`Subscription lookup failed: store=${store}`, String(error));
    return 'unavailable';
  }
  if (!subscription) return 'unknown';

  const purchase = await recordSubscription(services, { store, subscription, checkedAt }, claimantId);
  if (!purchase) return 'inactive';

  if (subscription.needsAcknowledgement) {
    // Access is already granted, and the scheduled check repeats a failed acknowledgement.
    await storeClient
      .acknowledgeSubscription?.(subscription)
      .catch((error) => logger.error(`Subscription acknowledgement failed: store=${store}`, String(error)));
  }

  if (subscription.isPending) return 'pending';
  if (!isPurchaseActive(purchase, services.getCurrentTime())) return 'inactive';
  return claimantId === null || claimantId === purchase.userId ? 'active' : 'otherAccount';
}
