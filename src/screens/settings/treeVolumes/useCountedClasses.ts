import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';

/** Returns the diameter classes in which the team's tallies have trees. */
export function useCountedClasses(): ReadonlySet<number> {
  const tallies = useRecords('tallies');
  return useMemo(() => {
    const countedRows = tallies.flatMap(({ rows }) => rows).filter(({ count }) => count > 0);
    return new Set(countedRows.map(({ diameterClassCm }) => diameterClassCm));
  }, [tallies]);
}
