import { STORE_PRODUCT_IDS } from '@elsesaid/domain';
import { decodeJwt, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { STORE_TIMEOUT_MS, type StoreClient, type StoreSubscription } from './storeClient';

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;
const AUTO_RENEW_ON = 1;

interface AppStoreOptions {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Parses the payload of a JWS without checking its signature. */
export function createJwsPayloadSchema<Schema extends z.ZodType>(payloadSchema: Schema) {
  return z
    .jwt()
    .transform((jws, context): unknown => {
      try {
        return decodeJwt(jws);
      } catch {
        context.addIssue('The JWS payload is not a JSON object');
        return z.NEVER;
      }
    })
    .pipe(payloadSchema);
}

// Apple sends these over TLS in reply to our own request, so their signatures add no assurance.
const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: createJwsPayloadSchema(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: createJwsPayloadSchema(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});
type LastTransaction = z.infer<typeof lastTransactionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function getAccessExpiry({ status, signedTransactionInfo, signedRenewalInfo }: LastTransaction): number | null {
  if (signedTransactionInfo.revocationDate !== undefined) return null;
  if (status === ACTIVE_STATUS) return signedTransactionInfo.expiresDate;
  if (status === GRACE_PERIOD_STATUS) return signedRenewalInfo.gracePeriodExpiresDate ?? null;
  return null;
}

function convertTransaction(transaction: LastTransaction): StoreSubscription {
  return {
    purchaseId: transaction.originalTransactionId,
    productId: transaction.signedTransactionInfo.productId,
    accountToken: transaction.signedTransactionInfo.appAccountToken?.toLowerCase() || null,
    accessExpiresAt: getAccessExpiry(transaction),
    willRenew: transaction.signedRenewalInfo.autoRenewStatus === AUTO_RENEW_ON,
    isPending: false,
    needsAcknowledgement: false,
    replacedPurchaseId: null,
  };
}

/** A client of the App Store Server API. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  async function requestStatuses(baseUrl: string, transactionId: string): Promise<Response> {
    const bearerToken = await new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
    return fetch(`${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
      headers: { Authorization: `Bearer ${bearerToken}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
  }

  const isOwnProduct = ({ signedTransactionInfo: { bundleId, productId } }: LastTransaction) =>
    bundleId === options.bundleId && STORE_PRODUCT_IDS.appStore.includes(productId);

  return {
    async fetchSubscription(transactionId) {
      let response = await requestStatuses(options.productionUrl, transactionId);
      // App Review buys in the sandbox, and production answers 401 until the app's first release.
      if ([401, 404].includes(response.status)) response = await requestStatuses(options.sandboxUrl, transactionId);
      if ([400, 404].includes(response.status)) return null;
      if (!response.ok) throw new Error(`App Store lookup failed: status=${response.status}`);

      // The reply lists all of the customer's subscriptions, such as an expired one beside a family-shared one.
      const subscriptions = statusResponseSchema
        .parse(await response.json())
        .data.flatMap((group) => group.lastTransactions)
        .filter(isOwnProduct)
        .map(convertTransaction)
        .sort((first, second) => (second.accessExpiresAt ?? 0) - (first.accessExpiresAt ?? 0));
      // A stored purchase is looked up by its original id, and must get its own state even when another is active.
      return subscriptions.find(({ purchaseId }) => purchaseId === transactionId) ?? subscriptions[0] ?? null;
    },
  };
}
