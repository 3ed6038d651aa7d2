import { createStore, del, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Uses IndexedDB, because `localStorage` holds only about 5 MB. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    multiSet: (entries) => setMany(entries, store),
  };
}
