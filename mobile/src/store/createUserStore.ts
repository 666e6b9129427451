import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { getActiveUserId, getUserStorage } from './userStorage';

interface UserStoreLifecycle {
  /** Runs before the first signed-in screen renders. */
  load(): Promise<void> | void;
  /** Runs on sign-out. */
  reset(): void;
}

const userStores: UserStoreLifecycle[] = [];

export function registerUserStore(store: UserStoreLifecycle): void {
  userStores.push(store);
}

const activeUserStorage = {
  getItem: (name: string) => getUserStorage(getActiveUserId()).getItem(name),
  setItem: (name: string, value: string) => getUserStorage(getActiveUserId()).setItem(name, value),
  removeItem: (name: string) => getUserStorage(getActiveUserId()).removeItem(name),
};

/** A persisted Zustand store that loads before the first signed-in screen renders and resets on sign-out. */
export function createUserStore<State>(
  name: string,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  options: Pick<PersistOptions<State, Partial<State>>, 'partialize' | 'version' | 'migrate'> = {},
) {
  const store = create<State>()(
    persist(initializer, {
      ...options,
      name,
      storage: createJSONStorage(() => activeUserStorage),
      skipHydration: true,
    }),
  );
  registerUserStore({
    load: () => store.persist.rehydrate(),
    reset: () => store.setState(store.getInitialState(), true),
  });
  return store;
}

export async function loadUserStores(): Promise<void> {
  await Promise.all(userStores.map((store) => store.load()));
}

export function resetUserStores(): void {
  for (const store of userStores) store.reset();
}
