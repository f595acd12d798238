import type { PlainStorage, SecureStorage } from '../../src/storage/types';

/** Stands in for both the secure store and AsyncStorage. */
export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: PlainStorage & SecureStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return { ...storage, values };
}
