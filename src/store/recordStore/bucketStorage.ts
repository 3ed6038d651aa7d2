import { splitIntoChunks } from '@/domain/chunks';
import type { CollectionName, LocalRecord } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { Bucket, Buckets } from './bucketedCollection';
import { getBucketKey, parseBucketKey, type BucketAddress, type StorageScope } from './storageKeys';

/** The UI runs between native storage calls, so this bounds how long JSON work blocks it. */
const BUCKETS_PER_CALL = 8;
const SYNC_STATES: readonly unknown[] = ['pending', 'synced', 'error'];

export interface ReadableBucket {
  address: BucketAddress;
  records: Bucket<CollectionName>;
}

export interface UnreadableBucket {
  address: BucketAddress;
  text: string;
}

/** Checks only the structure: each record's fields were validated before it was stored. */
function parseBucket(text: string): Bucket<CollectionName> | null {
  try {
    const bucket = new Map<string, LocalRecord<CollectionName>>();
    const records: LocalRecord<CollectionName>[] = JSON.parse(text);
    if (!Array.isArray(records)) return null;
    for (const record of records) {
      if (typeof record.id !== 'string' || !SYNC_STATES.includes(record.syncState)) return null;
      bucket.set(record.id, record);
    }
    return bucket;
  } catch {
    return null;
  }
}

export async function readBuckets(
  storage: KeyValueStorage,
  isIncluded: (address: BucketAddress) => boolean,
): Promise<{ readable: ReadableBucket[]; unreadable: UnreadableBucket[] }> {
  const addresses = (await storage.getAllKeys())
    .map(parseBucketKey)
    .filter((address) => address !== null)
    .filter(isIncluded);
  const readable: ReadableBucket[] = [];
  const unreadable: UnreadableBucket[] = [];
  for (const chunk of splitIntoChunks(addresses, BUCKETS_PER_CALL)) {
    const textsByKey = new Map(await storage.multiGet(chunk.map(getBucketKey)));
    for (const address of chunk) {
      const text = textsByKey.get(getBucketKey(address)) ?? '';
      const records = parseBucket(text);
      if (records) readable.push({ address, records });
      else unreadable.push({ address, text });
    }
  }
  return { readable, unreadable };
}

export async function writeBuckets<C extends CollectionName>(
  storage: KeyValueStorage,
  location: StorageScope & { collection: C },
  buckets: Buckets<C>,
): Promise<void> {
  for (const chunk of splitIntoChunks([...buckets], BUCKETS_PER_CALL)) {
    await storage.multiSet(
      chunk.map(([bucketName, bucket]) => [
        getBucketKey({ ...location, bucketName }),
        JSON.stringify([...bucket.values()]),
      ]),
    );
  }
}
