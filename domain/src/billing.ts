import { z } from 'zod';
import { userSchema } from './user';

export const MAX_RECEIPT_COUNT = 10;

export type PlanId = 'monthly' | 'yearly';

/** The App Store has one product per plan in one subscription group; Play has one product with a base plan per plan. */
export const STORE_PRODUCT_IDS = {
  appStore: ['elsesaid_pro_monthly', 'elsesaid_pro_yearly'],
  playStore: ['elsesaid_pro'],
};

/** The key under which the server looks a purchase up. It proves nothing by itself. */
export const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('appStore'), purchaseId: z.string().regex(/^\d{1,32}$/, 'Not a transaction id') }),
  z.object({
    store: z.literal('playStore'),
    purchaseId: z.string().regex(/^\w[!-~]{0,2047}$/, 'Not a purchase token'),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;
export type StoreId = Receipt['store'];

/**
 * - `active`: the purchase grants the caller access.
 * - `inactive`: it is expired, refunded, paused or replaced.
 * - `pending`: it is not paid yet.
 * - `otherAccount`: it belongs to another account.
 * - `unknown`: the store knows no such purchase of this app's products, which can be temporary for a new one.
 * - `unavailable`: the store did not answer.
 */
const receiptOutcomeSchema = z.enum(['active', 'inactive', 'pending', 'otherAccount', 'unknown', 'unavailable']);
export type ReceiptOutcome = z.infer<typeof receiptOutcomeSchema>;

const entitlementSchema = userSchema.pick({ tier: true, proExpiresAt: true, proWillRenew: true });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const verifySubscriptionInputSchema = z.object({ receipts: z.array(receiptSchema).max(MAX_RECEIPT_COUNT) });

/** The result of the `verifySubscription` callable; `outcomes` has the order of the input's `receipts`. */
export const verificationSchema = z.object({ entitlement: entitlementSchema, outcomes: z.array(receiptOutcomeSchema) });
export type Verification = z.infer<typeof verificationSchema>;
