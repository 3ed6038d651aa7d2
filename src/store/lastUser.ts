import type { User } from '@/domain/team';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { readStoredJson } from './storedJson';

const LAST_USER_KEY = 'v1/lastUser';

export function readLastUser(storage: KeyValueStorage): Promise<User | null> {
  return readStoredJson<User>(storage, LAST_USER_KEY);
}

export function storeLastUser(storage: KeyValueStorage, user: User | null): Promise<void> {
  return user
    ? storage.setItem(LAST_USER_KEY, JSON.stringify(user))
    : storage.removeItem(LAST_USER_KEY);
}
