import type { Transaction } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getUsers } from '../collections';
import { computeEntitlement, getPurchaseReference, getUserPurchases, type Purchase } from './purchases';

/**
 * Stores `changedPurchases` and recomputes the entitlement of their owners and of `previousOwnerIds`.
 * This is the only code that changes `tier` and `proExpiresAt`.
 */
export async function writePurchases(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  transaction: Transaction,
  changedPurchases: Purchase[],
  previousOwnerIds: string[] = [],
): Promise<void> {
  const changedIds = changedPurchases.map(({ receipt }) => getPurchaseReference(firestore, receipt).id);
  const userIds = new Set([...changedPurchases.map(({ userId }) => userId), ...previousOwnerIds]);
  const accounts = await Promise.all(
    [...userIds].map(async (userId) => ({
      user: await transaction.get(getUsers(firestore).doc(userId)),
      storedPurchases: await transaction.get(getUserPurchases(firestore, userId)),
    })),
  );

  for (const purchase of changedPurchases) transaction.set(getPurchaseReference(firestore, purchase.receipt), purchase);
  for (const { user, storedPurchases } of accounts) {
    if (!user.exists) continue;
    const purchases = [
      ...storedPurchases.docs.filter(({ id }) => !changedIds.includes(id)).map((document) => document.data()),
      ...changedPurchases.filter(({ userId }) => userId === user.id),
    ];
    transaction.update(user.ref, computeEntitlement(purchases, getCurrentTime()));
  }
}
