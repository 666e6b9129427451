import { onMessagePublished } from 'firebase-functions/pubsub';
import { parsePlayNotification } from '../adapters/stores/storeNotifications';
import type { GetServices } from '../serverServices';
import { checkDuePurchases } from '../services/billing/checkDuePurchases';
import { handleStoreNotification } from '../services/billing/handleStoreNotification';
import { defineSchedule } from './defineJob';

export function createBillingJobs(getServices: GetServices) {
  return {
    playNotifications: onMessagePublished({ topic: 'play-billing', retry: true }, ({ data }) =>
      handleStoreNotification(getServices(), parsePlayNotification(data.message.data)),
    ),
    checkDuePurchases: defineSchedule(getServices, 'checkDuePurchases', checkDuePurchases, {
      schedule: 'every 15 minutes',
      timeoutSeconds: 540,
    }),
  };
}
