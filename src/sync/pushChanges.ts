import pMap from 'p-map';

import { splitIntoChunks } from '@/domain/chunks';
import { COLLECTION_NAMES, type CollectionName, type LocalRecord } from '@/domain/records';

import { shouldReplaceRecord } from './mergeRecords';
import { pushRecord, type PushResult } from './pushRecord';
import type { RetrySchedule } from './retrySchedule';
import type { SyncContext } from './syncContext';

const PUSH_CONCURRENCY = 8;
/** The results of a batch are stored, and rendered, in one write. */
const PUSH_BATCH_SIZE = 200;

export interface PushContext extends SyncContext {
  retrySchedule: RetrySchedule;
  onRefusal(message: string): void;
}

/**
 * Returns the pending records that are due. Timestamps ahead of `serverTime` are clamped and
 * stored first, so that a push that is repeated after a lost response sends the same version.
 */
async function preparePendingRecords<C extends CollectionName>(
  { database, retrySchedule }: PushContext,
  collection: C,
  serverTime: number,
): Promise<LocalRecord<C>[]> {
  const dueRecords: LocalRecord<C>[] = [];
  await database.writeRecords(collection, (current) => {
    const clampedRecords: LocalRecord<C>[] = [];
    for (const record of current.listUnsynced()) {
      if (record.syncState !== 'pending' || retrySchedule.isWaiting(record)) continue;
      const createdAt = Math.min(record.createdAt, serverTime);
      const dueRecord =
        record.updatedAt > serverTime ? { ...record, createdAt, updatedAt: serverTime } : record;
      dueRecords.push(dueRecord);
      if (dueRecord !== record) clampedRecords.push(dueRecord);
    }
    return clampedRecords;
  });
  return dueRecords;
}

/** Returns the record to store after the push of `pushed`, or `null` to keep `current`. */
function applyPushResult<C extends CollectionName>(
  { retrySchedule, onRefusal, signal }: PushContext,
  pushed: LocalRecord<C>,
  current: LocalRecord<C> | undefined,
  result: PushResult<C>,
): LocalRecord<C> | null {
  if (result.outcome === 'superseded') {
    return shouldReplaceRecord(current, result.remoteRecord) ? result.remoteRecord : null;
  }
  // An edit made during the push stays pending.
  if (current !== pushed || signal.aborted) return null;
  if (result.outcome === 'accepted') return { ...pushed, syncState: 'synced' };
  onRefusal(result.message);
  return retrySchedule.scheduleRetry(pushed) ? null : { ...pushed, syncState: 'error' };
}

/** After the first rejection it sends no more records, stores the results so far, and rejects. */
async function pushBatch<C extends CollectionName>(
  context: PushContext,
  collection: C,
  batch: readonly LocalRecord<C>[],
): Promise<void> {
  const results = new Map<LocalRecord<C>, PushResult<C>>();
  const errors: unknown[] = [];
  await pMap(
    batch,
    async (record) => {
      if (errors.length > 0 || context.signal.aborted) return;
      try {
        results.set(record, await pushRecord(context, collection, record));
      } catch (error) {
        errors.push(error);
      }
    },
    { concurrency: PUSH_CONCURRENCY },
  );
  await context.database.writeRecords(collection, (current) =>
    [...results]
      .map(([pushed, result]) => applyPushResult(context, pushed, current.get(pushed.id), result))
      .filter((record) => record !== null),
  );
  if (errors.length > 0) throw errors[0];
}

export async function pushChanges(context: PushContext, serverTime: number): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const records = await preparePendingRecords(context, collection, serverTime);
    for (const batch of splitIntoChunks(records, PUSH_BATCH_SIZE)) {
      await pushBatch(context, collection, batch);
    }
  }
}
