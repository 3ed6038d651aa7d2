import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/format';
import type { TallyRow } from '@/domain/records';
import { countTrees, listRowsWithoutFactor } from '@/domain/tally/tallyTotals';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useTeam } from '@/hooks/useTeam';

interface NoFactorNoticeProps {
  rows: readonly TallyRow[];
  onOpenTreeVolumes: (diameterClassCm: number) => void;
}

/** Renders nothing if every counted class has a per-tree volume. */
export function NoFactorNotice(props: NoFactorNoticeProps): ReactElement | null {
  const { team, isOwner, getMemberName } = useTeam();
  const rows = listRowsWithoutFactor(props.rows, useConversionFactors().volumePerTreeByClass);
  const classesCm = [...new Set(rows.map(({ diameterClassCm }) => diameterClassCm))];
  const [firstClassCm] = classesCm;
  if (firstClassCm === undefined) return null;

  const cause = `No factor is set for ${classesCm.join(', ')} cm.`;
  return (
    <Notice
      tone="amber"
      title={`The volume leaves out ${formatCount(countTrees(rows), 'tree')}`}
      message={isOwner ? cause : `${cause} Ask ${getMemberName(team.ownerId)} to add it.`}
      action={
        isOwner
          ? { label: 'Set tree volumes', onPress: () => props.onOpenTreeVolumes(firstClassCm) }
          : undefined
      }
    />
  );
}
