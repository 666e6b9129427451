import type { GetServices } from '../serverServices';
import { pollFeed, scheduleFeedPolls } from '../services/feeds/pollFeed';
import { defineSchedule, defineTask } from './defineJob';

export function createFeedJobs(getServices: GetServices) {
  return {
    scheduleFeedPolls: defineSchedule(getServices, 'scheduleFeedPolls', scheduleFeedPolls, {
      schedule: 'every 10 minutes',
    }),
    pollFeed: defineTask(getServices, 'pollFeed', pollFeed, {
      memory: '512MiB',
      // Each poll may hold a 10 MB body and its parse tree.
      concurrency: 8,
      retryConfig: { maxAttempts: 2, minBackoffSeconds: 30 },
    }),
  };
}
