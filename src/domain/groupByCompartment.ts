import type { CompartmentIndex } from './compartments';

/** Groups `records` by the canonical id of their compartment. */
export function groupByCompartment<T extends { compartmentId: string }>(
  records: readonly T[],
  compartments: CompartmentIndex,
): ReadonlyMap<string, readonly T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const compartmentId = compartments.getCanonicalId(record.compartmentId);
    const group = groups.get(compartmentId);
    if (group) group.push(record);
    else groups.set(compartmentId, [record]);
  }
  return groups;
}
