import type { ServerServices } from '../../serverServices';
import { getUserPurchases } from './purchases';

/** Deletes the purchase records of `userId`. Call it after deleting the user's document, or a renewal recreates them. */
export async function releaseUserPurchases(
  { firestore }: Pick<ServerServices, 'firestore'>,
  userId: string,
): Promise<void> {
  const purchases = await getUserPurchases(firestore, userId).get();
  await Promise.all(purchases.docs.map((purchase) => purchase.ref.delete()));
}
