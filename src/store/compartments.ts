import { createCompartmentIndex, type CompartmentIndex } from '@/domain/compartments';
import { memoizeByIdentity } from '@/domain/memoize';
import type { LocalRecord } from '@/domain/records';

import type { RecordCollection, RecordStore } from './recordStoreTypes';

export type LocalCompartmentIndex = CompartmentIndex<LocalRecord<'compartments'>>;

export const getCompartmentIndex = memoizeByIdentity(
  (compartments: RecordCollection<'compartments'>): LocalCompartmentIndex =>
    createCompartmentIndex(compartments.listAll()),
);

/** Returns the compartment with `code`, which is created if the team has none. */
export async function ensureCompartment(
  records: RecordStore,
  code: string,
): Promise<LocalRecord<'compartments'>> {
  return (
    getCompartmentIndex(records.state.getState().compartments).findActiveByCode(code) ??
    records.createRecord('compartments', { code: code.trim(), name: '', kind: 'standing' })
  );
}
