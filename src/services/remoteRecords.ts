import type { CollectionName, RecordMetadata } from '@/domain/records';

export interface CollectionAddress {
  teamId: string;
  collection: CollectionName;
}

/** Documents are returned with their `id`, without `syncedAt`, and not validated. */
export interface RemoteRecords {
  readServerTime(userId: string): Promise<number>;
  pushRecord(address: CollectionAddress, record: RecordMetadata): Promise<void>;
  /** Soft-deletes another member's record. Only the team owner may. */
  deleteRecordAsOwner(address: CollectionAddress, id: string, updatedAt: number): Promise<void>;
  /** Returns `null` if the document does not exist. */
  getRecord(address: CollectionAddress, id: string): Promise<unknown>;
  countRecords(address: CollectionAddress): Promise<number>;
  /** Passes each page of documents with `syncedAt` after `syncedAfter` to `onPage`, and awaits it. */
  pullRecords(
    address: CollectionAddress,
    syncedAfter: number,
    onPage: (documents: unknown[]) => Promise<void>,
  ): Promise<void>;
}
