import type { CompartmentIndex } from '@/domain/compartments';
import { memoizeByIdentity } from '@/domain/memoize';
import type { Stack } from '@/domain/records';
import { createStackNumberIndex, type StackNumberIndex } from '@/domain/stacks/stackNumbers';

import { useCompartments } from './useCompartments';
import { useRecords } from './useRecords';

/** Shared by all mounted screens, so that a save builds one index. */
const getIndexFactory = memoizeByIdentity((compartments: CompartmentIndex) =>
  memoizeByIdentity((stacks: readonly Stack[]) => createStackNumberIndex(stacks, compartments)),
);

export function useStackNumberIndex(): StackNumberIndex {
  return getIndexFactory(useCompartments())(useRecords('stacks'));
}
