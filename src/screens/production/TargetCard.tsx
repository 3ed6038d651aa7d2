import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, DividedRows } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { formatCount, formatDate, joinLabels } from '@/domain/format';
import type { LocalRecord, Tally } from '@/domain/records';
import { countTrees, listSpecies, listSpeciesRows } from '@/domain/tally/tallyTotals';
import { useTeam } from '@/hooks/useTeam';

interface TargetCardProps {
  target: LocalRecord<'productionTargets'>;
  sourceTally: Tally | undefined;
}

/** Shows the target's source and its copied rows, which later edits of the tally do not change. */
export function TargetCard({ target, sourceTally }: TargetCardProps): ReactElement {
  const navigation = useNavigation();
  const { getMemberName } = useTeam();
  const openSource = (): void =>
    navigation.navigate('TallyEditor', { tallyId: target.sourceTallyId });
  return (
    <Card title="Target" accessory={<SyncBadge syncState={target.syncState} />}>
      {target.excludedTreeCount > 0 && (
        <Notice
          tone="amber"
          message={`The target leaves out ${formatCount(target.excludedTreeCount, 'tree')} with no factor.`}
        />
      )}
      <DividedRows>
        <MenuRow
          icon={{ material: 'pine-tree' }}
          title={sourceTally ? `Tally of ${formatDate(sourceTally.measuredAt)}` : 'Tally'}
          subtitle={joinLabels(
            `Imported by ${getMemberName(target.createdBy)}`,
            sourceTally?.deleted && 'tally since deleted',
          )}
          onPress={sourceTally && !sourceTally.deleted ? openSource : undefined}
        />
        {listSpecies(target.rows).map((species) => (
          <DetailRow
            key={species}
            label={species}
            value={formatCount(countTrees(listSpeciesRows(target.rows, species)), 'tree')}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
