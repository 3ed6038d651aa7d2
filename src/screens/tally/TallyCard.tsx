import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { ListCard } from '@/components/ListCard';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TONES } from '@/constants/theme';
import { formatCount, formatDate, formatNumber, formatVolume, joinLabels } from '@/domain/format';
import type { LocalRecord } from '@/domain/records';
import { summarizeRows } from '@/domain/tally/tallyTotals';
import { useCompartments } from '@/hooks/useCompartments';
import { useConversionFactors } from '@/hooks/useConversionFactors';

/** Memoized, because the list stays mounted under the editor, where every tap changes a tally. */
export const TallyCard = memo(function TallyCard({
  tally,
}: {
  tally: LocalRecord<'tallies'>;
}): ReactElement {
  const navigation = useNavigation();
  const compartmentCode = useCompartments().getCode(tally.compartmentId);
  const totals = summarizeRows(tally.rows, useConversionFactors().volumePerTreeByClass);
  return (
    <ListCard
      icon={{ material: 'pine-tree' }}
      title={`Compartment ${compartmentCode}`}
      subtitle={joinLabels(formatCount(totals.treeCount, 'tree'), formatDate(tally.measuredAt))}
      onPress={() => navigation.navigate('TallyEditor', { tallyId: tally.id })}
      accessory={
        <>
          <Figure value={formatVolume(totals.volumeM3)} unit="m³" />
          <SyncBadge syncState={tally.syncState} />
        </>
      }
    >
      {totals.excludedTreeCount > 0 && (
        <AppText variant="secondary" color={TONES.amber.foreground}>
          {formatNumber(totals.excludedTreeCount)} with no factor
        </AppText>
      )}
    </ListCard>
  );
});
