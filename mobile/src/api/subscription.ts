import {
  MAX_RECEIPT_COUNT,
  type Receipt,
  type ReceiptOutcome,
  SECOND_MS,
  type Verification,
  verificationSchema,
} from '@elsesaid/domain';
import type { Plan } from '../platform/billing';
import { getServices } from '../platform/services';
import { awaitRequest, callFunction } from './client';

const STORE_TIMEOUT_MS = 10 * SECOND_MS;
// The server may need two lookups and an acknowledgement.
const VERIFICATION_TIMEOUT_MS = 30 * SECOND_MS;

/** True when the server has the store's final answer, so that the receipt need not be sent again. */
export function isOutcomeFinal(outcome: ReceiptOutcome | undefined): boolean {
  return outcome === 'active' || outcome === 'inactive' || outcome === 'otherAccount';
}

export function fetchPlans(): Promise<Plan[]> {
  return awaitRequest(getServices().billing.getPlans(), STORE_TIMEOUT_MS);
}

/** Resolves to no receipts when the device's store fails, since the server can still check the purchases it knows. */
export function fetchDeviceReceipts(): Promise<Receipt[]> {
  return awaitRequest(getServices().billing.getStatus(), STORE_TIMEOUT_MS).catch(() => []);
}

/** A purchase is finished only after the server has recorded it, so the store reports it again until then. */
export async function verifyReceipts(allReceipts: Receipt[]): Promise<Verification> {
  const receipts = allReceipts.slice(0, MAX_RECEIPT_COUNT);
  const result = await callFunction('verifySubscription', { receipts }, VERIFICATION_TIMEOUT_MS);
  const verification = verificationSchema.parse(result);
  const recordedReceipts = receipts.filter((_receipt, index) => isOutcomeFinal(verification.outcomes[index]));
  // Access does not wait for this, and the next launch repeats a failure.
  void Promise.allSettled(recordedReceipts.map((receipt) => getServices().billing.finishPurchase(receipt)));
  return verification;
}
