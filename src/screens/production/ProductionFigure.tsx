import type { ReactElement } from 'react';

import { HeaderFigure } from '@/components/HeaderWell';
import { formatCount, formatVolume, joinLabels } from '@/domain/format';
import type { Compartment } from '@/domain/records';
import { calculateVolumeTotals } from '@/domain/volumeTotals';

import { useStacksByCompartment } from './useProduction';

/** The header figure for the total production of `compartments`. */
export function ProductionFigure(props: { compartments: readonly Compartment[] }): ReactElement {
  const stacksByCompartment = useStacksByCompartment();
  const { stackCount, volumeM3 } = calculateVolumeTotals(
    props.compartments.flatMap(({ id }) => stacksByCompartment.get(id) ?? []),
  );
  return (
    <HeaderFigure
      label={joinLabels('Produced', formatCount(stackCount, 'stack'))}
      value={formatVolume(volumeM3)}
      unit="m³"
    />
  );
}
