import type { KeyValueStorage } from '../features/records';

interface MemoryStorage extends KeyValueStorage {
  /** Returns a copy of every key and value. */
  dumpEntries(): Record<string, string>;
}

/** An in-memory stand-in for async-storage. */
export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));

  return {
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach((key) => entries.delete(key));
    },
    dumpEntries: () => Object.fromEntries(entries),
  };
}
