import type { Story } from '@elsesaid/domain';
import { useEffect } from 'react';
import { markStoryRead } from '../store/readStoriesStore';
import { recordStoryOpened } from '../store/reviewPromptStore';

/** Marks `story` as read, and counts it toward the review prompt. */
export function useRecordStoryOpened(story: Story | undefined): void {
  useEffect(() => {
    if (!story) return;
    markStoryRead(story);
    recordStoryOpened(story.id);
  }, [story]);
}
