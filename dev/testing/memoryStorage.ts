import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While set, every write rejects with it. */
  writeError: Error | null;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const storage: MemoryStorage = {
    values,
    writeError: null,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      if (storage.writeError) throw storage.writeError;
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
  return storage;
}
