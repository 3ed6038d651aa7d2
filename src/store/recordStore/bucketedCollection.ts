import { memoizeByIdentity } from '@/domain/memoize';
import type { CollectionName, LocalRecord, RecordMetadata, SyncState } from '@/domain/records';
import type { RecordCollection } from '@/store/recordStoreTypes';

import { getBucketName } from './storageKeys';

/** Records by id. */
export type Bucket<C extends CollectionName> = ReadonlyMap<string, LocalRecord<C>>;

/** Buckets by name. */
export type Buckets<C extends CollectionName> = ReadonlyMap<string, Bucket<C>>;

type StoredRecord = RecordMetadata & { syncState: SyncState };
type BucketLists = Record<'all' | 'active' | 'deleted' | 'unsynced', StoredRecord[]>;

const NO_RECORDS: readonly StoredRecord[] = [];

const getBucketLists = memoizeByIdentity(
  (bucket: ReadonlyMap<string, StoredRecord>): BucketLists => {
    const all = [...bucket.values()];
    return {
      all,
      active: all.filter(({ deleted }) => !deleted),
      deleted: all.filter(({ deleted }) => deleted),
      unsynced: all.filter(({ syncState }) => syncState !== 'synced'),
    };
  },
);

/** An immutable collection that shares its unchanged buckets with its previous version. */
export class BucketedCollection<C extends CollectionName> implements RecordCollection<C> {
  private readonly buckets: Buckets<C>;
  private readonly lists: Partial<BucketLists> = {};

  constructor(buckets: Buckets<C>) {
    this.buckets = buckets;
  }

  get(id: string): LocalRecord<C> | undefined {
    return this.buckets.get(getBucketName(id))?.get(id);
  }

  listAll(): readonly LocalRecord<C>[] {
    return this.getList('all');
  }

  listActive(): readonly LocalRecord<C>[] {
    return this.getList('active');
  }

  listDeleted(): readonly LocalRecord<C>[] {
    return this.getList('deleted');
  }

  listUnsynced(): readonly LocalRecord<C>[] {
    return this.getList('unsynced');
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

  /** After a save, only the changed bucket is filtered again. */
  private getList(name: keyof BucketLists): readonly LocalRecord<C>[] {
    this.lists[name] ??= NO_RECORDS.concat(
      ...Array.from(this.buckets.values(), (bucket) => getBucketLists(bucket)[name]),
    );
    return this.lists[name] as LocalRecord<C>[];
  }
}
