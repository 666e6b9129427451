import { DAY_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../../backend/src/serverServices';
import { verifyReceipt } from '../../../backend/src/services/billing/verifyReceipt';
import { createFakeAppStores } from './createFakeAppStores';
import { putFakePurchase } from './fakePurchase';

/** Buys a yearly plan for `userId` and verifies it. A second call, as after a restart, renews the same purchase. */
export async function subscribeTestUser(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  devServerUrl: string,
  userId: string,
): Promise<void> {
  const receipt = { store: 'playStore', purchaseId: `test-subscription-${userId}` } as const;
  await putFakePurchase(`${devServerUrl}/store`, receipt.purchaseId, {
    store: receipt.store,
    planId: 'yearly',
    accountToken: null,
    state: 'active',
    expiresAt: getCurrentTime() + 365 * DAY_MS,
  });
  const services = { firestore, getCurrentTime, appStores: createFakeAppStores(devServerUrl) };
  const outcome = await verifyReceipt(services, receipt, userId);
  if (outcome !== 'active') throw new Error(`Test subscription failed: userId=${userId} outcome=${outcome}`);
}
