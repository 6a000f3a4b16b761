import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Stands in for AsyncStorage in Node. */
export function createMemoryStorage(): Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'clear'> {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    clear: async () => values.clear(),
  };
}
