import type { CollectionName, LocalRecord } from '@/domain/records';
import type { RecordCollection } from '@/store/recordStoreTypes';

import { getBucketName } from './storageKeys';

/** Records by id. */
export type Bucket<C extends CollectionName> = ReadonlyMap<string, LocalRecord<C>>;

/** Buckets by name. */
export type Buckets<C extends CollectionName> = ReadonlyMap<string, Bucket<C>>;

/** An immutable collection that shares its unchanged buckets with its previous version. */
export class BucketedCollection<C extends CollectionName> implements RecordCollection<C> {
  private readonly buckets: Buckets<C>;
  private allRecords?: LocalRecord<C>[];
  private activeRecords?: LocalRecord<C>[];
  private unsyncedRecords?: LocalRecord<C>[];

  constructor(buckets: Buckets<C>) {
    this.buckets = buckets;
  }

  get(id: string): LocalRecord<C> | undefined {
    return this.buckets.get(getBucketName(id))?.get(id);
  }

  listAll(): readonly LocalRecord<C>[] {
    this.allRecords ??= [...this.buckets.values()].flatMap((bucket) => [...bucket.values()]);
    return this.allRecords;
  }

  listActive(): readonly LocalRecord<C>[] {
    this.activeRecords ??= this.listAll().filter(({ deleted }) => !deleted);
    return this.activeRecords;
  }

  listUnsynced(): readonly LocalRecord<C>[] {
    this.unsyncedRecords ??= this.listAll().filter(({ syncState }) => syncState !== 'synced');
    return this.unsyncedRecords;
  }

  /** Returns copies of only the buckets that `records` belong to, with `records` set in them. */
  createChangedBuckets(records: readonly LocalRecord<C>[]): Buckets<C> {
    const changedBuckets = new Map<string, Map<string, LocalRecord<C>>>();
    for (const record of records) {
      const bucketName = getBucketName(record.id);
      const bucket = changedBuckets.get(bucketName) ?? new Map(this.buckets.get(bucketName));
      changedBuckets.set(bucketName, bucket.set(record.id, record));
    }
    return changedBuckets;
  }

  replaceBuckets(changedBuckets: Buckets<C>): BucketedCollection<C> {
    return new BucketedCollection(new Map([...this.buckets, ...changedBuckets]));
  }
}
