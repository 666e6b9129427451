import type { GetServices } from '../serverServices';
import { sendStoryAlerts } from '../services/alerts/sendStoryAlerts';
import { sendResponseAlerts } from '../services/campaigns/sendResponseAlerts';
import { defineTask } from './defineJob';

const ALERT_TASK_OPTIONS = {
  // No schedule resumes a failed page, so the retries span more than an hour.
  retryConfig: { maxAttempts: 10, minBackoffSeconds: 10 },
  // Pages of different alerts lock the same users' alert logs, so more concurrency would only add contention.
  rateLimits: { maxConcurrentDispatches: 10 },
};

export function createAlertJobs(getServices: GetServices) {
  return {
    sendStoryAlerts: defineTask(getServices, 'sendStoryAlerts', sendStoryAlerts, ALERT_TASK_OPTIONS),
    sendResponseAlerts: defineTask(getServices, 'sendResponseAlerts', sendResponseAlerts, ALERT_TASK_OPTIONS),
  };
}
