import type { LibraryChange, SavedStory, Story } from '@elsesaid/domain';
import { showToast } from '../toastStore';
import { useLibraryStore } from './libraryStore';
import { changeLibrary } from './librarySync';

export const getSavedStories = () => useLibraryStore.getState().visible.savedStories;

export const compareByNewestSave = (first: SavedStory, second: SavedStory) => second.savedAt - first.savedAt;

export function createSavedStory(userId: string, story: Story, savedAt: number): SavedStory {
  const { id: storyId, headline, sourceCount } = story;
  return { userId, storyId, headline, sourceCount, savedAt, snapshotAt: Date.now() };
}

function createChange(id: string, document: SavedStory | null): LibraryChange {
  return { collection: 'savedStories', id, document };
}

/** Returns false at the limit. */
export function addSavedStory(savedStory: SavedStory): boolean {
  return changeLibrary(createChange(savedStory.storyId, savedStory));
}

/** Offers Undo, which restores the original save date. */
export function removeSavedStory(storyId: string): void {
  const savedStory = getSavedStories()[storyId];
  if (!savedStory) return;
  changeLibrary(createChange(storyId, null));
  showToast({ message: 'Removed from Saved', action: { label: 'Undo', onPress: () => addSavedStory(savedStory) } });
}

/** Moves the save of `storyId`, if there is one, to the story that it was merged into. */
export function moveSavedStory(storyId: string, survivor: Story): void {
  const savedStories = getSavedStories();
  const savedStory = savedStories[storyId];
  if (!savedStory || survivor.id === storyId) return;
  const removal = createChange(storyId, null);
  const addition = createChange(survivor.id, createSavedStory(savedStory.userId, survivor, savedStory.savedAt));
  if (savedStories[survivor.id]) changeLibrary(removal);
  else changeLibrary(removal, addition);
}
