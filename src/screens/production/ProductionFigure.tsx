import { useMemo, type ReactElement } from 'react';

import { HeaderFigure } from '@/components/HeaderWell';
import { formatCount, formatVolume, joinLabels } from '@/domain/format';
import { calculateVolumeTotals } from '@/domain/volumeTotals';
import { useCompartments } from '@/hooks/useCompartments';
import { useRecords } from '@/hooks/useRecords';

/** The header figure for the total production of the standing compartments. */
export function ProductionFigure(): ReactElement {
  const stacks = useRecords('stacks');
  const compartments = useCompartments();
  const { stackCount, volumeM3 } = useMemo(() => {
    const producedStacks = stacks.filter(({ compartmentId }) => {
      const compartment = compartments.resolve(compartmentId);
      return compartment?.kind === 'standing' && !compartment.deleted;
    });
    return calculateVolumeTotals(producedStacks);
  }, [stacks, compartments]);
  return (
    <HeaderFigure
      label={joinLabels('Produced', formatCount(stackCount, 'stack'))}
      value={formatVolume(volumeM3)}
      unit="m³"
    />
  );
}
