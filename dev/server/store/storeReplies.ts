import { DAY_MS } from '@elsesaid/domain';
import { FAKE_APP_ID, type FakePurchase } from './fakePurchase';

type State = FakePurchase['state'];

const RENEWING_STATES: State[] = ['active', 'gracePeriod', 'onHold'];

// The App Store has no transaction for a purchase that awaits approval.
const APP_STORE_STATUSES: Record<State, number | null> = {
  active: 1,
  cancelled: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
  pending: null,
};

const PLAY_STATES: Record<State, string> = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  gracePeriod: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

export function encodeUnsignedJws(payload: object): string {
  return [{ alg: 'ES256' }, payload, 'unsigned']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

/** The body of the App Store Server API's Get All Subscription Statuses. */
export function createAppStoreReply(purchaseId: string, { planId, accountToken, state, expiresAt }: FakePurchase) {
  const status = APP_STORE_STATUSES[state];
  if (status === null) return null;
  const isInGracePeriod = state === 'gracePeriod';
  const lastTransaction = {
    status,
    originalTransactionId: purchaseId,
    signedTransactionInfo: encodeUnsignedJws({
      originalTransactionId: purchaseId,
      bundleId: FAKE_APP_ID,
      productId: `elsesaid_pro_${planId}`,
      expiresDate: isInGracePeriod ? expiresAt - 16 * DAY_MS : expiresAt,
      appAccountToken: accountToken ?? undefined,
      revocationDate: state === 'refunded' ? Date.now() : undefined,
    }),
    signedRenewalInfo: encodeUnsignedJws({
      autoRenewStatus: RENEWING_STATES.includes(state) ? 1 : 0,
      gracePeriodExpiresDate: isInGracePeriod ? expiresAt : undefined,
    }),
  };
  return { environment: 'Sandbox', bundleId: FAKE_APP_ID, data: [{ lastTransactions: [lastTransaction] }] };
}

/** The body of the Play Developer API's `purchases.subscriptionsv2.get`. */
export function createPlayStoreReply(purchase: FakePurchase) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATES[purchase.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.replacedPurchaseId,
    externalAccountIdentifiers: purchase.accountToken
      ? { obfuscatedExternalAccountId: purchase.accountToken }
      : undefined,
    lineItems: [
      {
        productId: 'elsesaid_pro',
        offerDetails: { basePlanId: purchase.planId },
        expiryTime: purchase.state === 'pending' ? undefined : new Date(purchase.expiresAt).toISOString(),
        autoRenewingPlan: RENEWING_STATES.includes(purchase.state) ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}
