import type { ReactElement } from 'react';

import { Card, DividedRows } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Figure } from '@/components/Figure';
import { MenuRow } from '@/components/MenuRow';
import { Tag } from '@/components/Tag';
import { formatCount, formatNumber, formatVolume, joinLabels } from '@/domain/format';
import type { TallyRow } from '@/domain/records';
import {
  calculateRowVolume,
  listSpecies,
  listSpeciesRows,
  summarizeBySpecies,
  summarizeRows,
  type TallyTotals,
} from '@/domain/tally/tallyTotals';
import { useConversionFactors } from '@/hooks/useConversionFactors';

function VolumeCell({ volumeM3 }: { volumeM3: number | null }): ReactElement {
  return volumeM3 === null ? (
    <Tag label="no factor" tone="amber" />
  ) : (
    <Figure value={formatVolume(volumeM3)} unit="m³" />
  );
}

function TotalsRow({ title, totals }: { title: string; totals: TallyTotals }): ReactElement {
  const { treeCount, excludedTreeCount, volumeM3 } = totals;
  return (
    <MenuRow
      title={title}
      subtitle={joinLabels(
        formatCount(treeCount, 'tree'),
        excludedTreeCount > 0 && `${formatNumber(excludedTreeCount)} left out`,
      )}
      accessory={<VolumeCell volumeM3={excludedTreeCount === treeCount ? null : volumeM3} />}
    />
  );
}

function ClassDetailRow({ row }: { row: TallyRow }): ReactElement {
  const { volumePerTreeByClass } = useConversionFactors();
  return (
    <DetailRow
      label={joinLabels(
        `${row.diameterClassCm} cm`,
        formatCount(row.count, 'tree'),
        row.heightM !== null && `${row.heightM} m tall`,
      )}
      value={<VolumeCell volumeM3={calculateRowVolume(row, volumePerTreeByClass)} />}
    />
  );
}

/** The totals of each species. */
export function SpeciesTable({ rows }: { rows: readonly TallyRow[] }): ReactElement {
  const { volumePerTreeByClass } = useConversionFactors();
  return (
    <Card title="By species">
      <DividedRows>
        {summarizeBySpecies(rows, volumePerTreeByClass).map((totals) => (
          <TotalsRow key={totals.species} title={totals.species} totals={totals} />
        ))}
        <TotalsRow title="Total" totals={summarizeRows(rows, volumePerTreeByClass)} />
      </DividedRows>
    </Card>
  );
}

/** One card per species, with a line for each counted class. */
export function ClassTables({ rows }: { rows: readonly TallyRow[] }): ReactElement[] {
  const countedRows = rows.filter(({ count }) => count > 0);
  return listSpecies(countedRows).map((species) => (
    <Card key={species} title={`${species} by class`}>
      <DividedRows>
        {listSpeciesRows(countedRows, species)
          .sort((first, second) => first.diameterClassCm - second.diameterClassCm)
          .map((row) => (
            <ClassDetailRow key={row.diameterClassCm} row={row} />
          ))}
      </DividedRows>
    </Card>
  ));
}
