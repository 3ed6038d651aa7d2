import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CollectionName, LocalRecord } from '@/domain/records';
import type { RecordCollection, RecordCollections } from '@/store/recordStoreTypes';

import { writeBuckets } from './bucketStorage';
import { loadRecords, type StorageServices } from './loadRecords';
import type { StorageScope } from './storageKeys';
import { enqueueStorageTask } from './storageQueue';
import { writeCheckpoint, type SyncCheckpoint } from './syncCheckpoint';

/** The stored records of one user and team, shared by the record store and the sync cycle. */
export interface RecordDatabase {
  state: StoreApi<RecordCollections>;
  checkpoint: StoreApi<SyncCheckpoint>;
  /**
   * Stores the records that `getRecords` returns, then publishes them in one change of `state`.
   * No other write runs between the call of `getRecords` and that change.
   */
  writeRecords<C extends CollectionName, Records extends readonly LocalRecord<C>[]>(
    collection: C,
    getRecords: (current: RecordCollection<C>) => Records,
  ): Promise<Records>;
  updateCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void>;
  /** Rejects every later write, and resolves when the earlier ones are stored. */
  close(): Promise<void>;
}

function throwStorageError(cause: unknown): never {
  throw new Error('Could not save on this phone. Free some storage space and try again.', {
    cause,
  });
}

export async function openRecordDatabase(
  services: StorageServices,
  scope: StorageScope,
): Promise<RecordDatabase> {
  const { storage } = services;
  const loaded = await enqueueStorageTask(storage, () => loadRecords(services, scope));
  let { collections } = loaded;
  const state = createStore<RecordCollections>(() => collections);
  const checkpoint = createStore(() => loaded.checkpoint);
  let isClosed = false;

  // A closed database must not write: its buckets may be older than those of the next session.
  function enqueueWrite<T>(write: () => Promise<T>): Promise<T> {
    if (isClosed) return Promise.reject(new Error('This team is no longer open.'));
    return enqueueStorageTask(storage, write);
  }

  return {
    state,
    checkpoint,
    writeRecords: (collection, getRecords) =>
      enqueueWrite(async () => {
        const current = collections[collection];
        const records = getRecords(current);
        if (records.length === 0) return records;
        const buckets = current.createChangedBuckets(records);
        await writeBuckets(storage, { ...scope, collection }, buckets).catch(throwStorageError);
        collections = { ...collections, [collection]: current.replaceBuckets(buckets) };
        state.setState(collections);
        return records;
      }),
    updateCheckpoint: (changes) =>
      enqueueWrite(async () => {
        const nextCheckpoint = { ...checkpoint.getState(), ...changes };
        await writeCheckpoint(storage, scope, nextCheckpoint).catch(throwStorageError);
        checkpoint.setState(nextCheckpoint);
      }),
    close() {
      isClosed = true;
      return enqueueStorageTask(storage, () => Promise.resolve());
    },
  };
}
