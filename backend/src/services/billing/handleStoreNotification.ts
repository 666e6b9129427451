import type { Receipt } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { BillingServices } from './purchases';
import { verifyReceipt } from './verifyReceipt';

/** Looks the notified purchase up afresh. Throws on a store outage, so that the store delivers the notification again. */
export async function handleStoreNotification(services: BillingServices, receipt: Receipt | null): Promise<void> {
  if (receipt && (await verifyReceipt(services, receipt, null)) === 'unavailable') {
    throw new RefusalError('unavailable', `Subscription lookup failed: store=${receipt.store}`);
  }
}
