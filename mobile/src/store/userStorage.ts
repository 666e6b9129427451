import AsyncStorage from '@react-native-async-storage/async-storage';

const USER_KEY_PREFIX = 'user:';

let activeUserId: string | null = null;

/** The signed-in user's id. It is set before that user's stores load, and cleared before they reset. */
export function getActiveUserId(): string | null {
  return activeUserId;
}

export function setActiveUserId(userId: string | null): void {
  activeUserId = userId;
}

/** AsyncStorage under one user's prefix. It is empty and drops writes unless that user is the active one. */
export function getUserStorage(userId: string | null) {
  const isActive = () => userId !== null && userId === activeUserId;
  const getKey = (name: string) => `${USER_KEY_PREFIX}${userId}:${name}`;
  return {
    getItem: async (name: string) => (isActive() ? AsyncStorage.getItem(getKey(name)) : null),
    /** The name and value of every item whose name starts with `namePrefix`. */
    async getItems(namePrefix: string): Promise<[name: string, value: string | null][]> {
      if (!isActive()) return [];
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getKey(namePrefix)));
      return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key.slice(getKey('').length), value]);
    },
    async setItem(name: string, value: string) {
      if (isActive()) await AsyncStorage.setItem(getKey(name), value);
    },
    removeItem: (name: string) => AsyncStorage.removeItem(getKey(name)),
  };
}

export async function removeAllUserKeys(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
}
