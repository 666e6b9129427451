import { type Receipt, receiptSchema } from '@elsesaid/domain';
import { z } from 'zod';
import { createJwsPayloadSchema } from './appStoreClient';

// A notification is trusted for nothing but the receipt to look up, so its signature and type are not read.

const transactionSchema = createJwsPayloadSchema(z.object({ originalTransactionId: z.string() }));

/** Parses an App Store Server Notification V2 into its receipt, or null for one without a transaction, such as `TEST`. */
export const appStoreNotificationSchema = z
  .object({
    signedPayload: createJwsPayloadSchema(
      z.object({ data: z.object({ signedTransactionInfo: transactionSchema.optional() }).optional() }),
    ),
  })
  .transform(({ signedPayload }): Receipt | null => {
    const purchaseId = signedPayload.data?.signedTransactionInfo?.originalTransactionId;
    return purchaseId ? { store: 'appStore', purchaseId } : null;
  })
  .pipe(receiptSchema.nullable());

const purchaseTokenSchema = z.object({ purchaseToken: z.string() }).optional();
const playNotificationSchema = z.object({
  subscriptionNotification: purchaseTokenSchema,
  voidedPurchaseNotification: purchaseTokenSchema,
});

/** Returns the receipt of a Play real-time developer notification, or null for any other Pub/Sub message. */
export function parsePlayNotification(base64Data: string): Receipt | null {
  try {
    const notification = playNotificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
    const purchase = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return receiptSchema.parse({ store: 'playStore', purchaseId: purchase?.purchaseToken });
  } catch {
    return null;
  }
}
