import type { KeyValueStore } from '@/shared/storage';

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
}

/** Like AsyncStorage on Android, it applies a batch as a whole. */
export function createMemoryStore(): MemoryStore {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
