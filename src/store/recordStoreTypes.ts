import type { StoreApi } from 'zustand/vanilla';

import type { CollectionName, LocalRecord, RecordFields } from '@/domain/records';

/** An immutable snapshot of one collection. Its lists are computed once and in no fixed order. */
export interface RecordCollection<C extends CollectionName> {
  /** Returns deleted records too. */
  get(id: string): LocalRecord<C> | undefined;
  listAll(): readonly LocalRecord<C>[];
  /** Returns the records that are not deleted. */
  listActive(): readonly LocalRecord<C>[];
  listDeleted(): readonly LocalRecord<C>[];
  /** Returns the records whose `syncState` is `pending` or `error`, deleted ones included. */
  listUnsynced(): readonly LocalRecord<C>[];
}

export type RecordCollections = { readonly [C in CollectionName]: RecordCollection<C> };

export type RecordChanges<C extends CollectionName> = Partial<RecordFields<C>>;

/**
 * One user's copy of one team's records. Writes run one at a time. Each resolves, and changes
 * `state`, only after it is stored; a failed write rejects and changes nothing. A write that the
 * user may not make, and an update of a deleted record, reject with a message for the user.
 */
export interface RecordStore {
  state: StoreApi<RecordCollections>;
  createRecord<C extends CollectionName>(
    collection: C,
    fields: RecordFields<C>,
    id?: string,
  ): Promise<LocalRecord<C>>;
  /** A `changes` function receives the record as all earlier writes left it. */
  updateRecord<C extends CollectionName>(
    collection: C,
    id: string,
    changes: RecordChanges<C> | ((current: LocalRecord<C>) => RecordChanges<C>),
  ): Promise<LocalRecord<C>>;
  deleteRecord(collection: CollectionName, id: string): Promise<void>;
}
