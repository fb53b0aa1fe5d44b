import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
  /** The stored names that start with `prefix`. */
  names(prefix: string): Promise<string[]>;
}

/** One account's part of the device's storage. It outlives a lapsed sign-in, and goes at sign-out. */
export function accountStorage(userId: string): KeyValueStorage {
  const scope = `account:${userId}:`;
  return {
    getItem: (name) => AsyncStorage.getItem(scope + name),
    setItem: (name, value) => AsyncStorage.setItem(scope + name, value),
    removeItem: (name) => AsyncStorage.removeItem(scope + name),
    names: async (prefix) =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(scope + prefix))
        .map((key) => key.slice(scope.length)),
  };
}

export async function clearAccountStorage(userId: string): Promise<void> {
  const storage = accountStorage(userId);
  await Promise.all((await storage.names('')).map(storage.removeItem));
}
