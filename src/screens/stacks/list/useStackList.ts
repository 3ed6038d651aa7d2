import { useMemo } from 'react';

import type { LocalRecord } from '@/domain/records';
import {
  createStackSorter,
  filterStacks,
  NO_STACK_FILTER,
  type StackFilter,
  type StackOrder,
} from '@/domain/stacks/stackQuery';
import { calculateVolumeTotals, type VolumeTotals } from '@/domain/volumeTotals';
import { useCompartments } from '@/hooks/useCompartments';
import { useRecords } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';

interface StackList {
  hasStacks: boolean;
  matches: LocalRecord<'stacks'>[];
  matchTotals: VolumeTotals;
  stockTotals: VolumeTotals;
}

export function useStackList(filter: StackFilter, order: StackOrder): StackList {
  const stacks = useRecords('stacks');
  const compartments = useCompartments();
  const assignments = useStackAssignments();
  const sortStacks = useMemo(() => createStackSorter<LocalRecord<'stacks'>>(order), [order]);
  const sortedStacks = useMemo(() => sortStacks(stacks), [sortStacks, stacks]);

  const matches = useMemo(
    () => filterStacks(sortedStacks, filter, { compartments, assignments }),
    [sortedStacks, filter, compartments, assignments],
  );
  const matchTotals = useMemo(() => calculateVolumeTotals(matches), [matches]);
  const stockTotals = useMemo(() => {
    const stockFilter = { ...NO_STACK_FILTER, status: 'inStock' } as const;
    return calculateVolumeTotals(filterStacks(stacks, stockFilter, { compartments, assignments }));
  }, [stacks, compartments, assignments]);

  return { hasStacks: stacks.length > 0, matches, matchTotals, stockTotals };
}
