import { SECOND_MS } from '@elsesaid/domain';
import type { GetServices } from '../serverServices';
import { ANALYSIS_LEASE_MS, analyzeStory } from '../services/analysis/analyzeStory';
import { prepareAnalysis } from '../services/analysis/prepareAnalysis';
import { resumeDueAnalyses } from '../services/analysis/resumeDueAnalyses';
import { defineSchedule, defineTask } from './defineJob';

const ANALYSIS_TASK_OPTIONS = {
  memory: '1GiB',
  // Parsing a story's pages blocks the instance, and would make other stories' requests time out.
  concurrency: 1,
  timeoutSeconds: ANALYSIS_LEASE_MS / SECOND_MS,
  rateLimits: { maxConcurrentDispatches: 8 },
} as const;

export function createAnalysisJobs(getServices: GetServices) {
  return {
    fetchArticleText: defineTask(
      getServices,
      'fetchArticleText',
      (services, { storyId }) => prepareAnalysis(services, storyId),
      ANALYSIS_TASK_OPTIONS,
    ),
    analyzeStory: defineTask(
      getServices,
      'analyzeStory',
      (services, { storyId }) => analyzeStory(services, storyId),
      ANALYSIS_TASK_OPTIONS,
    ),
    resumeDueAnalyses: defineSchedule(getServices, 'resumeDueAnalyses', resumeDueAnalyses, {
      schedule: 'every 15 minutes',
    }),
  };
}
