import pLimit, { type LimitFunction } from 'p-limit';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const queuesByStorage = new WeakMap<KeyValueStorage, LimitFunction>();

/**
 * Runs the record operations of one storage one at a time. The queue outlives a team session, so
 * a reopened team is loaded only after the writes of its previous session are stored.
 */
export function enqueueStorageTask<T>(
  storage: KeyValueStorage,
  task: () => Promise<T>,
): Promise<T> {
  const queue = queuesByStorage.get(storage) ?? pLimit(1);
  queuesByStorage.set(storage, queue);
  return queue(task);
}
