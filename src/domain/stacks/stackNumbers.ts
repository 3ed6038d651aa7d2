import type { CompartmentIndex } from '../compartments';
import { groupByCompartment } from '../groupByCompartment';
import { memoizeByIdentity } from '../memoize';
import type { Stack } from '../records';
import { normalizeText } from '../text';

export const getNumberKey = memoizeByIdentity((stack: Stack) => normalizeText(stack.number));

const countByNumber = memoizeByIdentity((stacks: readonly Stack[]) => {
  const counts = new Map<string, number>();
  for (const key of stacks.map(getNumberKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
});

export interface StackNumberIndex {
  /** Returns whether a stack other than `stack` has its number in its compartment. */
  isDuplicate(stack: Stack): boolean;
  isTaken(number: string, compartmentId: string): boolean;
}

/** @param stacks The stacks that are not deleted. */
export function createStackNumberIndex(
  stacks: readonly Stack[],
  compartments: CompartmentIndex,
): StackNumberIndex {
  const stacksByCompartment = groupByCompartment(stacks, compartments);

  function countStacks(numberKey: string, compartmentId: string): number {
    const compartmentStacks = stacksByCompartment.get(compartments.getCanonicalId(compartmentId));
    return compartmentStacks ? (countByNumber(compartmentStacks).get(numberKey) ?? 0) : 0;
  }

  return {
    isDuplicate: (stack) => countStacks(getNumberKey(stack), stack.compartmentId) > 1,
    isTaken: (number, compartmentId) => countStacks(normalizeText(number), compartmentId) > 0,
  };
}

/** Increments the last digits of `number` until it is free. Returns '' if it has no digits. */
export function getNextStackNumber(number: string, isTaken: (number: string) => boolean): string {
  const match = /^(.*?)(\d+)(\D*)$/.exec(number.trim());
  if (!match) return '';
  const [, prefix = '', digits = '', suffix = ''] = match;
  for (let value = BigInt(digits) + BigInt(1); ; value++) {
    const candidate = prefix + value.toString().padStart(digits.length, '0') + suffix;
    if (!isTaken(candidate)) return candidate;
  }
}
