import type { GetServices } from '../serverServices';
import { clusterPendingArticles } from '../services/stories/clusterPendingArticles';
import { countTopicStories } from '../services/topics/countTopicStories';
import { defineSchedule, defineTask } from './defineJob';

const CLUSTERING_RESOURCES = { memory: '1GiB', timeoutSeconds: 540 } as const;

export function createStoryJobs(getServices: GetServices) {
  return {
    clusterArticles: defineTask(getServices, 'clusterArticles', clusterPendingArticles, {
      ...CLUSTERING_RESOURCES,
      rateLimits: { maxConcurrentDispatches: 1 },
    }),
    // Picks up the articles and follow-up tasks that a lost or failed task left behind.
    resumeClustering: defineSchedule(getServices, 'resumeClustering', clusterPendingArticles, {
      ...CLUSTERING_RESOURCES,
      schedule: '7-59/10 * * * *',
    }),
    countTopicStories: defineSchedule(getServices, 'countTopicStories', countTopicStories, {
      schedule: 'every 30 minutes',
    }),
  };
}
