import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { signOutOfFirebase, subscribeToUserId } from '../api/auth';
import { loadUserStores, resetUserStores } from './createUserStore';
import { persistQueryCache, queryClient } from './queryClient';
import { dismissToast } from './toastStore';
import { getActiveUserId, removeAllUserKeys, setActiveUserId } from './userStorage';

const SESSION_KEY = 'session:userId';

export const useSessionStore = create<{ isRestored: boolean; userId: string | null }>(() => ({
  isRestored: false,
  userId: null,
}));

let stopPersistingQueries: (() => void) | null = null;
let lastTransition = Promise.resolve();

/** Runs session changes one at a time, so that one user's data is gone before the next user's loads. */
function enqueueTransition(transition: () => Promise<void> | void): Promise<void> {
  lastTransition = lastTransition.then(transition, transition);
  return lastTransition;
}

function unloadUser(): void {
  setActiveUserId(null);
  stopPersistingQueries?.();
  queryClient.clear();
  resetUserStores();
  dismissToast();
}

async function switchUser(userId: string | null): Promise<void> {
  if (getActiveUserId() !== userId) {
    if (getActiveUserId() !== null) {
      useSessionStore.setState({ userId: null });
      unloadUser();
      await removeAllUserKeys();
      await AsyncStorage.removeItem(SESSION_KEY);
    }
    if (userId !== null) {
      // Loading merges into the current state, which a late callback of the previous user may have changed.
      resetUserStores();
      setActiveUserId(userId);
      [stopPersistingQueries] = await Promise.all([
        persistQueryCache(userId),
        loadUserStores(),
        // When storage is full, the next launch learns the id from Firebase instead.
        AsyncStorage.setItem(SESSION_KEY, userId).catch(() => undefined),
      ]);
    }
  }
  useSessionStore.setState({ isRestored: true, userId });
}

/** Follows Firebase's sign-in state until the returned function is called. */
export function startSession(): () => void {
  // Firebase reports a stored user only after a network request, so the launch uses the id stored here.
  void enqueueTransition(async () => switchUser(await AsyncStorage.getItem(SESSION_KEY)));
  const unsubscribe = subscribeToUserId((userId) => void enqueueTransition(() => switchUser(userId)));
  return () => {
    unsubscribe();
    useSessionStore.setState({ isRestored: false, userId: null });
    void enqueueTransition(unloadUser);
  };
}

/** Signs out and removes everything that the device holds for the user. It needs no network. */
export async function signOut(): Promise<void> {
  await signOutOfFirebase();
  await enqueueTransition(() => switchUser(null));
}

/** For components inside the signed-in navigator, which unmounts on sign-out. */
export function useUserId(): string {
  const userId = useSessionStore((state) => state.userId);
  if (userId === null) throw new Error('useUserId requires a signed-in user');
  return userId;
}
