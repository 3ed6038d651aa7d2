import type { CompartmentIndex } from '../compartments';
import { createIncrementalSorter } from '../incrementalSort';
import { memoizeByIdentity } from '../memoize';
import type { ProductType, Stack } from '../records';
import { getStackStatus, type StackAssignments, type StackStatus } from '../shipments';
import { compareKeys, getNaturalSortKey, normalizeText } from '../text';
import { getNumberKey } from './stackNumbers';

export interface StackFilter {
  /** Any part of the stack number. */
  searchText: string;
  compartmentId: string | null;
  productType: ProductType | null;
  status: StackStatus | null;
}

export const NO_STACK_FILTER: StackFilter = {
  searchText: '',
  compartmentId: null,
  productType: null,
  status: null,
};

export type StackOrder = 'newest' | 'oldest' | 'number' | 'volume';

const getSortKey = memoizeByIdentity((stack: Stack) => getNaturalSortKey(stack.number));

const COMPARATORS: Record<StackOrder, (first: Stack, second: Stack) => number> = {
  newest: (first, second) => second.createdAt - first.createdAt,
  oldest: (first, second) => first.createdAt - second.createdAt,
  number: (first, second) => compareKeys(getSortKey(first), getSortKey(second)),
  volume: (first, second) => second.volumeM3 - first.volumeM3,
};

/** Keep the returned function across changes of the list: it reuses its previous result. */
export function createStackSorter<T extends Stack>(
  order: StackOrder,
): (stacks: readonly T[]) => readonly T[] {
  const compare = COMPARATORS[order];
  return createIncrementalSorter<T>(
    (first, second) => compare(first, second) || compareKeys(first.id, second.id),
  );
}

/** Keeps the order of `stacks`. */
export function filterStacks<T extends Stack>(
  stacks: readonly T[],
  { searchText, compartmentId, productType, status }: StackFilter,
  { compartments, assignments }: { compartments: CompartmentIndex; assignments: StackAssignments },
): T[] {
  const searchKey = normalizeText(searchText);
  const canonicalId = compartmentId === null ? null : compartments.getCanonicalId(compartmentId);
  return stacks.filter(
    (stack) =>
      (productType === null || stack.productType === productType) &&
      (canonicalId === null || compartments.getCanonicalId(stack.compartmentId) === canonicalId) &&
      (status === null || getStackStatus(stack.id, assignments) === status) &&
      (searchKey === '' || getNumberKey(stack).includes(searchKey)),
  );
}
