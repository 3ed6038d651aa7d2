import { COLLECTION_NAMES, type CollectionName, type LocalRecord } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { listPendingUploads, type UploadErrors } from '@/sync/photos/photoRecords';

import { readBuckets } from './recordStore/bucketStorage';
import { groupIntoCollections } from './recordStore/loadRecords';
import { enqueueStorageTask } from './recordStore/storageQueue';
import type { RecordCollections } from './recordStoreTypes';

export type UnsyncedRecord = {
  [C in CollectionName]: { collection: C; record: LocalRecord<C> };
}[CollectionName];

/**
 * Returns the records that exist in this version only on the device. That includes a photo whose
 * record is synced but whose file is not uploaded; its `syncState` is that of the upload.
 */
export function listUnsyncedRecords(
  collections: RecordCollections,
  userId: string,
  uploadErrors?: UploadErrors,
): UnsyncedRecord[] {
  const records = COLLECTION_NAMES.flatMap((collection) =>
    collections[collection].listUnsynced().map((record) => ({ collection, record })),
  );
  const photosAwaitingUpload = listPendingUploads(collections, userId)
    .filter(({ id }) => collections.photos.get(id)?.syncState === 'synced')
    .map((photo) => ({
      collection: 'photos',
      record: { ...photo, syncState: uploadErrors?.has(photo.id) ? 'error' : 'pending' },
    }));
  return [...records, ...photosAwaitingUpload] as UnsyncedRecord[];
}

/** Counts the unsynced records of `userId` in all teams on this device. */
export async function countUnsyncedRecords(
  storage: KeyValueStorage,
  userId: string,
): Promise<number> {
  const { readable } = await enqueueStorageTask(storage, () =>
    readBuckets(storage, (address) => address.userId === userId),
  );
  const teamIds = new Set(readable.map(({ address }) => address.teamId));
  return [...teamIds].flatMap((teamId) => {
    const teamBuckets = readable.filter(({ address }) => address.teamId === teamId);
    return listUnsyncedRecords(groupIntoCollections(teamBuckets), userId);
  }).length;
}
