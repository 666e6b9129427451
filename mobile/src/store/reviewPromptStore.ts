import { DAY_MS } from '@elsesaid/domain';
import { createUserStore } from './createUserStore';

const MIN_OPENED_STORY_COUNT = 3;
const REVIEW_PROMPT_INTERVAL_MS = 90 * DAY_MS;

interface ReviewPromptState {
  openedStoryIds: string[];
  hasSentActivity: boolean;
}

/** What the user has done in this run of the app; it is never stored. */
export const useReviewPromptStore = createUserStore<ReviewPromptState>(
  'reviewPrompt',
  () => ({ openedStoryIds: [], hasSentActivity: false }),
  { partialize: () => ({}) },
);

export function resetReviewPrompt(): void {
  useReviewPromptStore.setState(useReviewPromptStore.getInitialState(), true);
}

export function recordStoryOpened(storyId: string): void {
  useReviewPromptStore.setState((state) => ({ openedStoryIds: [...new Set([...state.openedStoryIds, storyId])] }));
}

export function recordActivitySent(): void {
  useReviewPromptStore.setState({ hasSentActivity: true });
}

export function isReviewPromptDue(state: ReviewPromptState, lastPromptAt: number | null, now: number): boolean {
  const isEarned = state.hasSentActivity || state.openedStoryIds.length >= MIN_OPENED_STORY_COUNT;
  return isEarned && (lastPromptAt === null || now - lastPromptAt >= REVIEW_PROMPT_INTERVAL_MS);
}
