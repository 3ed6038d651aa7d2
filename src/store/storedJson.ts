import type { KeyValueStorage } from '@/services/keyValueStorage';

/**
 * Returns the JSON value at `key`, or `null` if there is none. Text that is not JSON counts as
 * absent, after a copy is stored under `unreadable/{key}`.
 */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return JSON.parse(text) as Value;
  } catch {
    await storage.setItem(`unreadable/${key}`, text);
    return null;
  }
}
