import { type BillingServices, getPurchases, isPurchaseActive } from './purchases';
import { RECHECK_DELAY_MS } from './recordSubscription';
import { verifyReceipt } from './verifyReceipt';
import { writePurchases } from './writePurchases';

const MAX_DUE_PURCHASE_COUNT = 500;
const CONCURRENT_LOOKUP_COUNT = 10;

/** Covers lost notifications and failed acknowledgements, and moves expired subscribers to the free tier. */
export async function checkDuePurchases(services: BillingServices): Promise<void> {
  const { firestore, getCurrentTime } = services;
  const dueQuery = getPurchases(firestore).where('nextCheckAt', '<=', getCurrentTime()).orderBy('nextCheckAt');
  const { docs } = await dueQuery.limit(MAX_DUE_PURCHASE_COUNT).get();

  async function checkPurchase(document: (typeof docs)[number]) {
    const outcome = await verifyReceipt(services, document.data().receipt, null);
    if (outcome !== 'unavailable' && outcome !== 'unknown') return;

    // Without an answer the paid period stands, and the postponed check does not block the purchases behind it.
    await firestore.runTransaction(async (transaction) => {
      const purchase = (await transaction.get(document.ref)).data();
      if (!purchase) return;
      const now = getCurrentTime();
      const hasEnded = outcome === 'unknown' && !isPurchaseActive(purchase, now);
      await writePurchases(services, transaction, [
        { ...purchase, nextCheckAt: hasEnded ? null : now + RECHECK_DELAY_MS },
      ]);
    });
  }

  for (let index = 0; index < docs.length; index += CONCURRENT_LOOKUP_COUNT) {
    await Promise.all(docs.slice(index, index + CONCURRENT_LOOKUP_COUNT).map(checkPurchase));
  }
}
