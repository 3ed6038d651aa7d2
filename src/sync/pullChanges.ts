import { COLLECTION_NAMES, type CollectionName, type LocalRecord } from '@/domain/records';
import { isObject } from '@/domain/typeGuards';

import { parseRemoteRecord, shouldReplaceRecord } from './mergeRecords';
import type { SyncContext } from './syncContext';

/** `syncedAt` is the time of a request, so a write can commit after a pull that started later. */
export const PULL_OVERLAP_MS = 5 * 60_000;

export interface RestoreProgress {
  downloadedCount: number;
  totalCount: number;
}

export interface PullContext extends SyncContext {
  onRestoreProgress(progress: RestoreProgress): void;
}

interface CollectionPull {
  collection: CollectionName;
  cursor: number;
  /** The pull adds each malformed document to this set, and removes each valid one. */
  malformedRecordPaths: Set<string>;
  onPage(documentCount: number): void;
}

/**
 * Pages are validated as they arrive and stored together. Each page touches most buckets, so
 * storing them one by one would rewrite the whole collection once per page.
 */
async function pullCollection(
  { remoteRecords, database, teamId, signal }: SyncContext,
  { collection, cursor, malformedRecordPaths, onPage }: CollectionPull,
): Promise<void> {
  // A document that is written during the pull arrives twice, its later version last.
  const records = new Map<string, LocalRecord<CollectionName>>();
  try {
    await remoteRecords.pullRecords({ teamId, collection }, cursor, async (documents) => {
      if (signal.aborted) throw new Error(`The pull of ${collection} was aborted.`);
      for (const document of documents.filter(isObject)) {
        const record = parseRemoteRecord(collection, document);
        const path = `${collection}/${String(document.id)}`;
        if (record) {
          records.set(record.id, record);
          malformedRecordPaths.delete(path);
        } else {
          malformedRecordPaths.add(path);
        }
      }
      onPage(documents.length);
    });
  } finally {
    await database.writeRecords(collection, (current) =>
      [...records.values()].filter((record) => shouldReplaceRecord(current.get(record.id), record)),
    );
  }
}

/** Returns a function that adds to the count of downloaded documents and reports the progress. */
async function startRestore(
  { remoteRecords, teamId, onRestoreProgress }: PullContext,
  collections: readonly CollectionName[],
): Promise<(documentCount: number) => void> {
  const counts = await Promise.all(
    collections.map((collection) => remoteRecords.countRecords({ teamId, collection })),
  );
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  let downloadedCount = 0;
  return (documentCount) => {
    downloadedCount = Math.min(downloadedCount + documentCount, totalCount);
    onRestoreProgress({ downloadedCount, totalCount });
  };
}

/** A collection's cursor advances only after its records are stored, whatever the others do. */
export async function pullChanges(context: PullContext, serverTime: number): Promise<void> {
  const checkpoint = context.database.checkpoint.getState();
  const cursors = { ...checkpoint.cursors };
  const malformedRecordPaths = new Set(checkpoint.malformedRecordPaths);
  const restoredCollections = COLLECTION_NAMES.filter((name) => cursors[name] === undefined);
  const addRestoredDocuments = await startRestore(context, restoredCollections);

  const results = await Promise.allSettled(
    COLLECTION_NAMES.map(async (collection) => {
      await pullCollection(context, {
        collection,
        cursor: cursors[collection] ?? 0,
        malformedRecordPaths,
        onPage(documentCount) {
          if (restoredCollections.includes(collection)) addRestoredDocuments(documentCount);
        },
      });
      cursors[collection] = serverTime - PULL_OVERLAP_MS;
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  await context.database.updateCheckpoint({
    cursors,
    malformedRecordPaths: [...malformedRecordPaths],
    lastSyncAt: failure ? checkpoint.lastSyncAt : serverTime,
  });
  if (failure) throw failure.reason;
}
