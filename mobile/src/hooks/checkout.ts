import { type PlanId, type Receipt, SECOND_MS, type Verification } from '@elsesaid/domain';
import { fetchDeviceReceipts } from '../api/subscription';
import { getServices } from '../platform/services';
import { queryClient } from '../store/queryClient';
import { getSubscriptionQuery, submitReceipts } from './subscriptionQueries';
import { getUserQuery } from './useCurrentUser';

// A store's server can learn of a purchase a few seconds after the phone does.
const CONFIRMATION_RETRY_DELAYS_MS = [SECOND_MS, 3 * SECOND_MS];

export type CheckoutOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'pending'
  | 'refused'
  /** Paid, but the server has not granted access yet. */
  | 'unconfirmed'
  | 'otherAccount'
  /** The store holds a subscription that grants nothing, such as one whose payment failed. */
  | 'suspended'
  | 'nothingToRestore'
  | 'unreachable';

function getOutcome({ entitlement, outcomes }: Verification): CheckoutOutcome | null {
  if (entitlement.tier === 'pro') return 'subscribed';
  if (outcomes.includes('otherAccount')) return 'otherAccount';
  if (outcomes.includes('pending')) return 'pending';
  return outcomes.includes('unavailable') ? 'unreachable' : null;
}

/** Resolves to null when the receipts grant nothing and no more specific outcome applies. */
function checkReceipts(userId: string, receipts: Receipt[]): Promise<CheckoutOutcome | null> {
  return submitReceipts(userId, receipts).then(getOutcome, () => 'unreachable');
}

async function confirmPayment(userId: string, receipt: Receipt): Promise<CheckoutOutcome> {
  let outcome = await checkReceipts(userId, [receipt]);
  for (const delayMs of CONFIRMATION_RETRY_DELAYS_MS) {
    if (outcome !== null) break;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    outcome = await checkReceipts(userId, [receipt]);
  }
  return outcome === null || outcome === 'unreachable' ? 'unconfirmed' : outcome;
}

export async function purchasePlan(userId: string, planId: PlanId): Promise<CheckoutOutcome> {
  const user = await queryClient.ensureQueryData(getUserQuery(userId)).catch(() => null);
  if (!user) return 'unreachable';
  const result = await getServices()
    .billing.purchase(planId, user.purchaseAccountToken)
    .catch(() => null);
  if (!result) return 'refused';
  if (result.status === 'cancelled') return 'cancelled';

  // Whatever happens next, the receipt is sent again at the next foreground or reconnection.
  void queryClient.invalidateQueries({ queryKey: getSubscriptionQuery(userId).queryKey, refetchType: 'none' });
  if (result.status === 'purchased') return confirmPayment(userId, result.receipt);
  if (result.status === 'pending') return 'pending';
  return (await checkReceipts(userId, await fetchDeviceReceipts())) ?? 'suspended';
}

export async function restorePurchases(userId: string): Promise<CheckoutOutcome> {
  const receipts = await getServices()
    .billing.restore()
    .catch(() => null);
  if (!receipts) return 'unreachable';
  return (await checkReceipts(userId, receipts)) ?? 'nothingToRestore';
}

/** Checks an open purchase again, and keeps `openOutcome` until there is news. */
export async function recheckPurchase(userId: string, openOutcome: CheckoutOutcome): Promise<CheckoutOutcome> {
  const outcome = await checkReceipts(userId, await fetchDeviceReceipts());
  return outcome === null || outcome === 'unreachable' ? openOutcome : outcome;
}
