import type { Story } from '@elsesaid/domain';
import { createUserStore } from './createUserStore';

const MAX_READ_STORY_COUNT = 1000;

interface ReadStory {
  /** The story's `sourceCount` when the user last read it. */
  sourceCount: number;
  readAt: number;
}

export const useReadStoriesStore = createUserStore<Record<string, ReadStory>>('readStories', () => ({}));

export function markStoryRead({ id, sourceCount }: Pick<Story, 'id' | 'sourceCount'>): void {
  useReadStoriesStore.setState((readStories) => {
    const entries = Object.entries({ ...readStories, [id]: { sourceCount, readAt: Date.now() } });
    entries.sort(([, first], [, second]) => second.readAt - first.readAt);
    return Object.fromEntries(entries.slice(0, MAX_READ_STORY_COUNT));
  }, true);
}
