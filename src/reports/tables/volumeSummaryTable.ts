import { PRODUCT_TYPES, type Stack, type StackDescription } from '@/domain/records';
import { calculateVolumeTotals, type VolumeTotals } from '@/domain/volumeTotals';

import { groupRows } from '../groupRows';
import type { ReportTable } from '../reportTable';
import {
  CLASS_COLUMN,
  M3_COLUMN,
  PRODUCT_COLUMN,
  SPECIES_COLUMN,
  STER_COLUMN,
} from './stackColumns';

type SummaryRow = Pick<StackDescription, 'species' | 'productType' | 'qualityClass'> & VolumeTotals;

function summarizeSpecies(species: string, stacks: readonly Stack[]): SummaryRow[] {
  return PRODUCT_TYPES.flatMap((productType) => {
    const productStacks = stacks.filter((stack) => stack.productType === productType);
    return groupRows(productStacks, ({ qualityClass }) => qualityClass).map(({ title, rows }) => ({
      species,
      productType,
      qualityClass: title,
      ...calculateVolumeTotals(rows),
    }));
  });
}

/** Has one row for each combination of species, product and class. */
export function createVolumeSummaryTable(stacks: readonly Stack[]): ReportTable<SummaryRow> {
  const groups = groupRows(stacks, ({ species }) => species || 'Not stated').map(
    ({ title, rows }) => ({
      title,
      rows: summarizeSpecies(title, rows),
    }),
  );
  return {
    name: 'Volume summary',
    rows: groups.flatMap(({ rows }) => rows),
    listGroups: () => groups,
    columns: [
      { ...SPECIES_COLUMN, pdfWidth: undefined },
      { ...PRODUCT_COLUMN, pdfWidth: 160 },
      { ...CLASS_COLUMN, pdfWidth: 80 },
      { title: 'Stacks', type: 'count', pdfWidth: 60, getValue: ({ stackCount }) => stackCount },
      STER_COLUMN,
      M3_COLUMN,
    ],
  };
}
