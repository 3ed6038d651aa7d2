import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { formatCount, formatDate, formatVolume } from '@/domain/format';
import { summarizeRows } from '@/domain/tally/tallyTotals';
import { useConversionFactors } from '@/hooks/useConversionFactors';

import type { Production } from './useProduction';

/** Says what an import would bring. Renders nothing if the target is up to date. */
export function TallyStatus({ production }: { production: Production }): ReactElement | null {
  const { volumePerTreeByClass } = useConversionFactors();
  const { latestTally, target, freshness } = production;
  if (target && freshness === 'current') return null;
  if (!latestTally) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No trees tallied yet"
        message="Count the standing trees, then import the tally as the target."
      />
    );
  }

  const { treeCount, volumeM3 } = summarizeRows(latestTally.rows, volumePerTreeByClass);
  const description = `The tally of ${formatDate(latestTally.measuredAt)} has ${formatCount(treeCount, 'tree')} and ${formatVolume(volumeM3)}\u00a0m³.`;
  if (!target)
    return (
      <EmptyState
        icon="flag-outline"
        title="No target yet"
        message={`${description} Import it as the target.`}
      />
    );
  return (
    <Notice
      tone="blue"
      title={
        freshness === 'newerTally' ? 'A newer tally exists' : 'The tally changed after the import'
      }
      message={`${description} Import it to update the target.`}
    />
  );
}
