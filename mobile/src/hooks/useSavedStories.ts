import type { SavedStory } from '@elsesaid/domain';
import { useMemo } from 'react';
import { useLibraryStore } from '../store/library/libraryStore';
import { compareByNewestSave } from '../store/library/savedStories';

/** Newest save first. */
export function useSavedStories(): SavedStory[] {
  const savedStories = useLibraryStore((state) => state.visible.savedStories);
  return useMemo(() => Object.values(savedStories).sort(compareByNewestSave), [savedStories]);
}
