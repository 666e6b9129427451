import {
  type Comparison,
  comparisonSchema,
  type ProblemReportInput,
  type Story,
  type StoryOutlet,
  storyOutletsSchema,
  storySchema,
} from '@elsesaid/domain';
import { hasErrorCode } from './apiError';
import { callFunction, fetchFromApi, readDocument } from './client';

const MAX_MERGE_DEPTH = 10;

export type StoryLookup = { status: 'found'; story: Story } | { status: 'withdrawn' } | { status: 'unknown' };

/** Follows `mergedIntoId`, so the story that is found may have another id. */
export async function fetchStory(storyId: string): Promise<StoryLookup> {
  let currentId = storyId;
  try {
    for (let depth = 0; depth <= MAX_MERGE_DEPTH; depth++) {
      const story = await readDocument(`stories/${currentId}`, storySchema);
      if (!story) return { status: 'unknown' };
      if (story.mergedIntoId === null) return { status: 'found', story };
      currentId = story.mergedIntoId;
    }
  } catch (error) {
    // The rules deny a signed-in user only a hidden story.
    if (hasErrorCode(error, 'permission-denied')) return { status: 'withdrawn' };
    throw error;
  }
  throw new Error(`Merge chain exceeds MAX_MERGE_DEPTH=${MAX_MERGE_DEPTH}: storyId=${storyId}`);
}

export async function fetchStoryOutlets(storyId: string): Promise<StoryOutlet[]> {
  const document = await readDocument(`storyOutlets/${storyId}`, storyOutletsSchema);
  return document?.outlets ?? [];
}

export function fetchComparison(storyId: string): Promise<Comparison> {
  return fetchFromApi(`/stories/${encodeURIComponent(storyId)}/analysis`, comparisonSchema);
}

export async function reportProblem(report: ProblemReportInput): Promise<void> {
  await callFunction('reportProblem', report);
}
