import type { Library } from '@elsesaid/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { registerUserStore } from '../createUserStore';
import { showToast } from '../toastStore';
import { getActiveUserId } from '../userStorage';
import { applyChanges, EMPTY_LIBRARY } from './libraryChanges';
import { readStoredLibrary, type StoredLibrary, writeStoredLibrary } from './libraryStorage';

interface LibraryState extends StoredLibrary {
  /** What the user sees: `confirmed` with `pendingChanges` applied. */
  visible: Library;
}

export const useLibraryStore = create<LibraryState>(() => ({
  confirmed: EMPTY_LIBRARY,
  pendingChanges: [],
  visible: EMPTY_LIBRARY,
}));

function setStoredLibrary({ confirmed, pendingChanges }: StoredLibrary): void {
  // Equal parts keep their identity, so that they cause neither a render nor a write.
  useLibraryStore.setState((previous) => ({
    confirmed: replaceEqualDeep(previous.confirmed, confirmed),
    pendingChanges,
    visible: replaceEqualDeep(previous.visible, applyChanges(confirmed, pendingChanges)),
  }));
}

/** Updates the store at once, and then device storage. */
export function updateLibrary(getUpdate: (state: LibraryState) => Partial<StoredLibrary>): void {
  const previous = useLibraryStore.getState();
  setStoredLibrary({ ...previous, ...getUpdate(previous) });
  writeStoredLibrary(getActiveUserId(), previous, useLibraryStore.getState()).catch(() =>
    showToast({ message: 'Couldn’t store that on this phone. Free up some space.' }),
  );
}

registerUserStore({
  load: async () => setStoredLibrary(await readStoredLibrary(getActiveUserId())),
  reset: () => useLibraryStore.setState(useLibraryStore.getInitialState(), true),
});
