import type { ReactElement } from 'react';

import { Card, RowCard } from '@/components/Card';
import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { formatCount, formatDateTime } from '@/domain/format';
import { canEditRecord } from '@/domain/permissions';
import type { LocalRecord } from '@/domain/records';
import type { ClassStepCm } from '@/domain/tally/diameterClasses';
import { calculateDiameterDistribution, countTrees } from '@/domain/tally/tallyTotals';
import { useToast } from '@/hooks/useFeedback';
import { useTeam } from '@/hooks/useTeam';
import { useTeamSession } from '@/hooks/useTeamSession';

import { ClassStepField } from '../ClassStepField';
import { DiameterChart } from './DiameterChart';
import { NoFactorNotice } from './NoFactorNotice';
import { ClassTables, SpeciesTable } from './RowTables';

interface TallySummaryProps {
  tally: LocalRecord<'tallies'>;
  onOpenTreeVolumes: (diameterClassCm: number) => void;
}

export function TallySummary({ tally, onOpenTreeVolumes }: TallySummaryProps): ReactElement {
  const { records } = useTeamSession();
  const { user, getMemberName } = useTeam();
  const toast = useToast();
  const treeCount = countTrees(tally.rows);

  function changeClassStep(classStepCm: ClassStepCm): void {
    records
      // A tap that was still being stored fixes the step. Rows with only a height are dropped.
      .updateRecord('tallies', tally.id, ({ rows }) =>
        countTrees(rows) === 0 ? { classStepCm, rows: [] } : {},
      )
      .catch((error: unknown) => toast.showError('Could not change the step.', error));
  }

  return (
    <>
      <NoFactorNotice rows={tally.rows} onOpenTreeVolumes={onOpenTreeVolumes} />
      {treeCount === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing to chart yet"
          message="Totals and the diameter distribution appear with the first tree."
        />
      ) : (
        <>
          <DiameterChart classCounts={calculateDiameterDistribution(tally)} />
          <SpeciesTable rows={tally.rows} />
          <ClassTables rows={tally.rows} />
        </>
      )}
      {treeCount === 0 && canEditRecord(tally, user.id) && (
        <Card>
          <ClassStepField value={tally.classStepCm} onChange={changeClassStep} />
        </Card>
      )}
      <RowCard>
        <DetailRow label="Measured" value={formatDateTime(tally.measuredAt)} />
        <DetailRow label="Counted by" value={getMemberName(tally.createdBy)} />
        <DetailRow label="Class step" value={`${tally.classStepCm} cm`} />
        <DetailRow label="Backup" value={<SyncBadge syncState={tally.syncState} />} />
      </RowCard>
      <DeleteRecordButton
        label="Delete tally"
        collection="tallies"
        record={tally}
        recordName="tally"
        message={`The team loses this count of ${formatCount(treeCount, 'tree')}. A production target imported from it is kept.`}
      />
    </>
  );
}
