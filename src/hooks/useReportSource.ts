import { useMemo } from 'react';

import type { ReportSource } from '@/reports/reportSource';

import { useCompartments } from './useCompartments';
import { useRecords } from './useRecords';
import { useStackAssignments } from './useStackAssignments';
import { useTeam } from './useTeam';

/** Reads only the device's records, so reports work offline and include unsynced changes. */
export function useReportSource(): ReportSource {
  const { team, getMemberName } = useTeam();
  const stacks = useRecords('stacks');
  const shipments = useRecords('shipments');
  const assignments = useStackAssignments();
  const compartments = useCompartments();
  return useMemo(
    () => ({ teamName: team.name, stacks, shipments, assignments, compartments, getMemberName }),
    [team.name, stacks, shipments, assignments, compartments, getMemberName],
  );
}
