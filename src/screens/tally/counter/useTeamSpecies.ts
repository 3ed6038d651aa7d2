import { useState } from 'react';

import { SPECIES } from '@/constants/pickLists';
import { listDistinctValues, sortNaturally } from '@/domain/text';
import { useTeamSession } from '@/hooks/useTeamSession';

/** Returns the species that the team had used when the screen opened, then the standard ones. */
export function useTeamSpecies(): readonly string[] {
  const { records } = useTeamSession();
  const [teamSpecies] = useState(() => {
    const { tallies, stacks } = records.state.getState();
    const usages = [...tallies.listActive().flatMap(({ rows }) => rows), ...stacks.listActive()];
    const usedSpecies = sortNaturally(new Set(usages.map(({ species }) => species)), String);
    return listDistinctValues([...usedSpecies, ...SPECIES]);
  });
  return teamSpecies;
}
