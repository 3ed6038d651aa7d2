import type { Compartment } from './records';
import { compareKeys, normalizeText, sortNaturally } from './text';

/** Treats records with equal normalized codes, made on different devices, as one compartment. */
export interface CompartmentIndex<T extends Compartment = Compartment> {
  /** One record per code that is not deleted, in natural order. */
  active: readonly T[];
  /** Returns the record that represents `id`'s code, even if the compartment is deleted. */
  resolve(id: string): T | undefined;
  /** Returns an id that is equal for all records of one code. */
  getCanonicalId(id: string): string;
  /** Returns the code, or a dash while the record has not been synced to this device. */
  getCode(id: string): string;
  findActiveByCode(code: string): T | undefined;
}

function compareByPrecedence(first: Compartment, second: Compartment): number {
  return (
    Number(first.deleted) - Number(second.deleted) ||
    first.createdAt - second.createdAt ||
    compareKeys(first.id, second.id)
  );
}

/** @param compartments All records, deleted ones included. */
export function createCompartmentIndex<T extends Compartment>(
  compartments: readonly T[],
): CompartmentIndex<T> {
  const byCode = new Map<string, T>();
  const byId = new Map<string, T>();
  for (const compartment of [...compartments].sort(compareByPrecedence)) {
    const codeKey = normalizeText(compartment.code);
    const canonical = byCode.get(codeKey) ?? compartment;
    byCode.set(codeKey, canonical);
    byId.set(compartment.id, canonical);
  }
  const activeCompartments = [...byCode.values()].filter(({ deleted }) => !deleted);
  return {
    active: sortNaturally(activeCompartments, ({ code }) => code),
    resolve: (id) => byId.get(id),
    getCanonicalId: (id) => byId.get(id)?.id ?? id,
    getCode: (id) => byId.get(id)?.code ?? '—',
    findActiveByCode(code) {
      const compartment = byCode.get(normalizeText(code));
      return compartment?.deleted ? undefined : compartment;
    },
  };
}
