import { object, type AnyObjectSchema } from 'yup';

import { createTextSchema } from '@/domain/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import type { Compartment, RecordFields } from '@/domain/records';
import { getCompartmentIndex } from '@/store/compartments';
import type { RecordStore } from '@/store/recordStoreTypes';

export type CompartmentValues = RecordFields<'compartments'>;

export const KIND_LABELS = { standing: 'Standing', harvested: 'Harvested' } as const;

/** Returns the records of `compartment`: several if its code was added on several offline phones. */
export function listCompartmentRecords(
  records: RecordStore,
  compartment: Compartment,
): Compartment[] {
  const { compartments } = records.state.getState();
  const index = getCompartmentIndex(compartments);
  const canonicalId = index.getCanonicalId(compartment.id);
  return compartments.listActive().filter(({ id }) => index.getCanonicalId(id) === canonicalId);
}

/** @param editedId The compartment that may keep its own code. */
export function createCompartmentSchema(records: RecordStore, editedId?: string): AnyObjectSchema {
  function isCodeAvailable(code = ''): boolean {
    const index = getCompartmentIndex(records.state.getState().compartments);
    const existing = index.findActiveByCode(code);
    return !existing || (editedId !== undefined && existing.id === index.getCanonicalId(editedId));
  }
  return object({
    code: createTextSchema(LIMITS.maxCodeLength)
      .required('Required')
      .test('available', 'The team already has this compartment', isCodeAvailable),
    name: createTextSchema(LIMITS.maxNameLength),
  });
}

/** A new code goes to all records of `compartment`, or their stacks would keep the old code. */
export async function saveCompartment(
  records: RecordStore,
  compartment: Compartment | undefined,
  values: CompartmentValues,
): Promise<void> {
  const fields = { code: values.code.trim(), name: values.name.trim(), kind: values.kind };
  if (!compartment) {
    await records.createRecord('compartments', fields);
    return;
  }
  const isRenamed = fields.code !== compartment.code;
  for (const { id } of isRenamed ? listCompartmentRecords(records, compartment) : [compartment]) {
    await records.updateRecord('compartments', id, fields);
  }
}
