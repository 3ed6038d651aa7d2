import { getErrorMessage } from '@/domain/errors';
import type { CollectionName, LocalRecord } from '@/domain/records';
import { isServiceError } from '@/services/serviceError';

import { parseRemoteRecord } from './mergeRecords';
import type { SyncContext } from './syncContext';

export type PushResult<C extends CollectionName> =
  | { outcome: 'accepted' }
  | { outcome: 'superseded'; remoteRecord: LocalRecord<C> }
  | { outcome: 'refused'; message: string };

function sendRecord<C extends CollectionName>(
  { remoteRecords, userId, teamId }: SyncContext,
  collection: C,
  record: LocalRecord<C>,
): Promise<void> {
  const address = { teamId, collection };
  // The only write of another member's record that the store allows is the owner's delete.
  if (record.createdBy !== userId) {
    return remoteRecords.deleteRecordAsOwner(address, record.id, record.updatedAt);
  }
  const { syncState: _syncState, ...document }: LocalRecord<CollectionName> = record;
  return remoteRecords.pushRecord(address, document);
}

/** Rejects if the server is unreachable, or denies this user the read of the record too. */
export async function pushRecord<C extends CollectionName>(
  context: SyncContext,
  collection: C,
  record: LocalRecord<C>,
): Promise<PushResult<C>> {
  try {
    await sendRecord(context, collection, record);
    return { outcome: 'accepted' };
  } catch (error) {
    if (isServiceError(error, 'unreachable')) throw error;
    // The rules deny a stale write and a forbidden write alike. Only the document tells which.
    if (isServiceError(error, 'denied')) {
      const address = { teamId: context.teamId, collection };
      const document = await context.remoteRecords.getRecord(address, record.id);
      const remoteRecord = parseRemoteRecord(collection, document);
      if (remoteRecord && remoteRecord.updatedAt > record.updatedAt) {
        return { outcome: 'superseded', remoteRecord };
      }
    }
    return { outcome: 'refused', message: getErrorMessage(error) };
  }
}
