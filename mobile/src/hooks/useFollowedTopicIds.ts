import { useShallow } from 'zustand/react/shallow';
import { useLibraryStore } from '../store/library/libraryStore';

/** Sorted, so that the same follows always give the same query key. */
export function useFollowedTopicIds(): string[] {
  return useLibraryStore(useShallow((state) => Object.keys(state.visible.follows).sort()));
}
