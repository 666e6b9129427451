import { HOUR_MS, type Receipt, type ReceiptOutcome, type Verification } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getUsers } from '../collections';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { type BillingServices, computeEntitlement, getUserPurchases } from './purchases';
import { verifyReceipt } from './verifyReceipt';

export const VERIFICATION_RATE_LIMIT: RateLimit = { name: 'verifySubscription', maxCount: 60, windowMs: HOUR_MS };

/** Verifies the device's `receipts` and the user's other stored purchases, which may come from another device. */
export async function verifySubscription(
  services: BillingServices & Pick<ServerServices, 'settings'>,
  userId: string,
  receipts: Receipt[],
): Promise<Verification> {
  const { firestore, getCurrentTime } = services;
  const readPurchases = async () => (await getUserPurchases(firestore, userId).get()).docs.map((item) => item.data());

  const [user, storedPurchases] = await Promise.all([getUsers(firestore).doc(userId).get(), readPurchases()]);
  if (!user.exists) throw new RefusalError('unauthenticated', 'The account does not exist');
  const currentPurchases = storedPurchases.filter(({ isReplaced }) => !isReplaced);
  if (receipts.length === 0 && currentPurchases.length === 0) {
    return { entitlement: computeEntitlement(storedPurchases, getCurrentTime()), outcomes: [] };
  }

  await consumeRateLimit(services, VERIFICATION_RATE_LIMIT, userId);
  const outcomes: ReceiptOutcome[] = [];
  // Sequential, because each lookup ends in a transaction on the same user document.
  for (const receipt of receipts) outcomes.push(await verifyReceipt(services, receipt, userId));
  for (const { receipt } of currentPurchases) {
    const isVerified = receipts.some(({ purchaseId }) => purchaseId === receipt.purchaseId);
    if (!isVerified) await verifyReceipt(services, receipt, userId);
  }
  return { entitlement: computeEntitlement(await readPurchases(), getCurrentTime()), outcomes };
}
