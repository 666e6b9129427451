import { STORE_PRODUCT_IDS } from '@elsesaid/domain';
import { z } from 'zod';
import { STORE_TIMEOUT_MS, type StoreClient, type StoreSubscription } from './storeClient';

// A cancelled subscription stays paid until its expiry, and `expiryTime` already includes the grace period.
const ACCESS_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const PENDING_STATE = 'SUBSCRIPTION_STATE_PENDING';
const UNPAID_STATES = [PENDING_STATE, 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];
// Play answers 400 for a malformed token or another app's, and 410 from 60 days after expiry.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

interface PlayStoreOptions {
  apiUrl: string;
  packageName: string;
  getAccessToken: () => Promise<string | null | undefined>;
}

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

function convertPurchase(purchaseToken: string, body: unknown): StoreSubscription | null {
  const purchase = subscriptionPurchaseSchema.parse(body);
  const { subscriptionState, outOfAppPurchaseContext } = purchase;
  // A deferred plan change lists both plans, and only the current one has an expiry.
  const lineItems = purchase.lineItems
    .filter(({ productId }) => STORE_PRODUCT_IDS.playStore.includes(productId))
    .sort((first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0));
  const [currentItem] = lineItems;
  if (!currentItem) return null;

  const hasAccess = ACCESS_STATES.includes(subscriptionState);
  const previousAccountToken = outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;
  const previousToken = purchase.linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken ?? null;
  return {
    purchaseId: purchaseToken,
    productId: currentItem.productId,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? previousAccountToken ?? null,
    accessExpiresAt: hasAccess ? (currentItem.expiryTime ?? null) : null,
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    isPending: subscriptionState === PENDING_STATE,
    needsAcknowledgement: hasAccess && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    replacedPurchaseId: UNPAID_STATES.includes(subscriptionState) ? null : previousToken,
  };
}

/** A client of the Google Play Developer API. */
export function createPlayStoreClient({ apiUrl, packageName, getAccessToken }: PlayStoreOptions): StoreClient {
  async function requestPurchases(path: string, init: RequestInit = {}): Promise<Response> {
    return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      ...init,
      headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
  }

  return {
    async fetchSubscription(purchaseToken) {
      const response = await requestPurchases(`subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      if (!response.ok) throw new Error(`Play lookup failed: status=${response.status}`);
      return convertPurchase(purchaseToken, await response.json());
    },

    async acknowledgeSubscription({ productId, purchaseId }) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseId)}:acknowledge`;
      const response = await requestPurchases(path, { method: 'POST', body: '{}' });
      if (!response.ok) throw new Error(`Play acknowledgement failed: status=${response.status}`);
    },
  };
}
