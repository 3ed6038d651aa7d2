import { useState } from 'react';

import { SPECIES } from '@/constants/pickLists';
import { listDistinctValues } from '@/domain/text';
import { useTeamSession } from '@/hooks/useTeamSession';

/** Returns the standard species and those that the team had used when the screen opened. */
export function useTeamSpecies(): readonly string[] {
  const { records } = useTeamSession();
  const [teamSpecies] = useState(() => {
    const { tallies, stacks } = records.state.getState();
    const usages = [...tallies.listActive().flatMap(({ rows }) => rows), ...stacks.listActive()];
    return listDistinctValues([...SPECIES, ...usages.map(({ species }) => species)]);
  });
  return teamSpecies;
}
