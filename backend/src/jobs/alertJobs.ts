import type { GetServices } from '../serverServices';
import { sendStoryAlerts } from '../services/alerts/sendStoryAlerts';
import { defineTask } from './defineJob';

// Pages of different stories lock the same users' alert logs, so more concurrency would only add contention.
const MAX_CONCURRENT_ALERT_TASK_COUNT = 10;

export function createAlertJobs(getServices: GetServices) {
  return {
    sendStoryAlerts: defineTask(getServices, 'sendStoryAlerts', sendStoryAlerts, {
      rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_ALERT_TASK_COUNT },
    }),
  };
}
