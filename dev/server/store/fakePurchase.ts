import { z } from 'zod';

export const FAKE_APP_ID = 'app.elsesaid';

/** A subscription in the fake stores, in terms that both stores' replies are derived from. */
export const fakePurchaseSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  planId: z.enum(['monthly', 'yearly']),
  accountToken: z.string().nullable(),
  /** `cancelled` is paid until `expiresAt` but does not renew; in `gracePeriod`, `expiresAt` is the end of grace. */
  state: z.enum(['active', 'pending', 'gracePeriod', 'cancelled', 'onHold', 'expired', 'refunded']),
  expiresAt: z.number(),
  isAcknowledged: z.boolean().optional(),
  replacedPurchaseId: z.string().optional(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** Creates or replaces the purchase `purchaseId` in the fake stores at `storeUrl`. */
export async function putFakePurchase(storeUrl: string, purchaseId: string, purchase: FakePurchase): Promise<void> {
  const response = await fetch(`${storeUrl}/purchases/${purchaseId}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(purchase),
  });
  if (!response.ok) throw new Error(`The fake store refused the purchase: status=${response.status}`);
}
