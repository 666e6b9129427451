import { verifySubscriptionInputSchema } from '@elsesaid/domain';
import { appStoreNotificationSchema } from '../adapters/stores/storeNotifications';
import type { GetServices } from '../serverServices';
import { handleStoreNotification } from '../services/billing/handleStoreNotification';
import { verifySubscription } from '../services/billing/verifySubscription';
import { defineUserCallable } from './defineCallable';
import { createHttpApp, defineHttpFunction } from './httpApp';
import { parseInput } from './parseInput';

// The endpoint is public, so this keeps forged notifications from using up Apple's lookup quota.
const NOTIFICATION_CAPACITY = { maxInstances: 1, concurrency: 4 };

export function createAppStoreNotificationApp(getServices: GetServices) {
  return createHttpApp().post('/', async (context) => {
    const body: unknown = await context.req.json().catch(() => null);
    await handleStoreNotification(getServices(), parseInput(appStoreNotificationSchema, body));
    return context.body(null, 204);
  });
}

export function createBillingFunctions(getServices: GetServices) {
  return {
    verifySubscription: defineUserCallable(verifySubscriptionInputSchema, ({ receipts }, userId) =>
      verifySubscription(getServices(), userId, receipts),
    ),
    appStoreNotifications: defineHttpFunction(createAppStoreNotificationApp(getServices), NOTIFICATION_CAPACITY),
  };
}
