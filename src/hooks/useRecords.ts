import { useStore } from 'zustand';

import type { CollectionName, LocalRecord } from '@/domain/records';
import type { RecordCollection } from '@/store/recordStoreTypes';

import { useTeamSession } from './useTeamSession';

export function useRecordCollection<C extends CollectionName>(collection: C): RecordCollection<C> {
  return useStore(useTeamSession().records.state, (collections) => collections[collection]);
}

/** Returns the records that are not deleted, in no fixed order. */
export function useRecords<C extends CollectionName>(collection: C): readonly LocalRecord<C>[] {
  return useRecordCollection(collection).listActive();
}

/** Returns `undefined` for a missing or deleted record. */
export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | undefined,
): LocalRecord<C> | undefined {
  const record = useStore(useTeamSession().records.state, (collections) =>
    id === undefined ? undefined : collections[collection].get(id),
  );
  return record?.deleted ? undefined : record;
}
