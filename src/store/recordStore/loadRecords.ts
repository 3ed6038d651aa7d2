import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';
import type { AppServices } from '@/services/appServices';

import { BucketedCollection } from './bucketedCollection';
import { readBuckets, type ReadableBucket, type UnreadableBucket } from './bucketStorage';
import { getBucketKey, getQuarantineKey, type StorageScope } from './storageKeys';
import { readCheckpoint, writeCheckpoint, type SyncCheckpoint } from './syncCheckpoint';

export type StorageServices = Pick<AppServices, 'storage' | 'generateId'>;

type BucketedCollections = { readonly [C in CollectionName]: BucketedCollection<C> };

export function groupIntoCollections(buckets: readonly ReadableBucket[]): BucketedCollections {
  const entries = COLLECTION_NAMES.map((collection) => {
    const bucketEntries = buckets
      .filter(({ address }) => address.collection === collection)
      .map(({ address, records }) => [address.bucketName, records] as const);
    return [collection, new BucketedCollection(new Map(bucketEntries))];
  });
  return Object.fromEntries(entries);
}

/**
 * Moves a bucket's text to a quarantine key and resets its collection's cursor. The original is
 * removed last, so an interrupted quarantine is repeated at the next load.
 */
async function quarantineBucket(
  { storage, generateId }: StorageServices,
  { address, text }: UnreadableBucket,
): Promise<void> {
  const checkpoint = await readCheckpoint(storage, address);
  const cursors = { ...checkpoint.cursors, [address.collection]: undefined };
  await writeCheckpoint(storage, address, { ...checkpoint, cursors, hasUnreadableStorage: true });
  await storage.setItem(getQuarantineKey(address, generateId()), text);
  await storage.removeItem(getBucketKey(address));
}

export async function loadRecords(
  services: StorageServices,
  scope: StorageScope,
): Promise<{ collections: BucketedCollections; checkpoint: SyncCheckpoint }> {
  const { readable, unreadable } = await readBuckets(
    services.storage,
    ({ userId, teamId }) => userId === scope.userId && teamId === scope.teamId,
  );
  for (const bucket of unreadable) await quarantineBucket(services, bucket);
  return {
    collections: groupIntoCollections(readable),
    checkpoint: await readCheckpoint(services.storage, scope),
  };
}
