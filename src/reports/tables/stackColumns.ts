import { PRODUCT_LABELS } from '@/constants/products';
import type { CompartmentIndex } from '@/domain/compartments';
import type { StackDescription, StackVolume } from '@/domain/records';
import { sortNaturally } from '@/domain/text';

import { groupRows } from '../groupRows';
import type { ReportColumn, RowGroup } from '../reportTable';

type Column<Field extends keyof StackDescription> = ReportColumn<Pick<StackDescription, Field>>;

export const NUMBER_COLUMN: Column<'number'> = {
  title: 'Stack',
  type: 'text',
  pdfWidth: 68,
  getValue: ({ number }) => number,
};

export const PRODUCT_COLUMN: Column<'productType'> = {
  title: 'Product',
  type: 'text',
  pdfWidth: 84,
  getValue: ({ productType }) => PRODUCT_LABELS[productType],
};

export const SPECIES_COLUMN: Column<'species'> = {
  title: 'Species',
  type: 'text',
  pdfWidth: 98,
  getValue: ({ species }) => species,
};

const MATERIAL_COLUMN: Column<'materialType'> = {
  title: 'Material',
  type: 'text',
  pdfWidth: 66,
  getValue: ({ materialType }) => materialType,
};

export const CLASS_COLUMN: Column<'qualityClass'> = {
  title: 'Class',
  type: 'text',
  pdfWidth: 42,
  getValue: ({ qualityClass }) => qualityClass,
};

export const DESCRIPTION_COLUMNS = [PRODUCT_COLUMN, SPECIES_COLUMN, MATERIAL_COLUMN, CLASS_COLUMN];

export const STER_COLUMN: ReportColumn<StackVolume> = {
  title: 'Stacked (ster)',
  type: 'volume',
  pdfWidth: 88,
  getValue: ({ volumeSter }) => volumeSter,
};

export const M3_COLUMN: ReportColumn<Pick<StackVolume, 'volumeM3'>> = {
  title: 'Solid (m³)',
  type: 'volume',
  pdfWidth: 76,
  getValue: ({ volumeM3 }) => volumeM3,
};

export function createCompartmentColumn(compartments: CompartmentIndex): Column<'compartmentId'> {
  return {
    title: 'Compartment',
    type: 'text',
    getValue: ({ compartmentId }) => compartments.getCode(compartmentId),
  };
}

/** Groups stacks or shipment lines by compartment, each group in the order of its numbers. */
export function groupByCompartment<Row extends StackDescription>(
  rows: readonly Row[],
  compartments: CompartmentIndex,
): RowGroup<Row>[] {
  return groupRows(rows, ({ compartmentId }) => compartments.getCode(compartmentId)).map(
    (group) => ({
      title: `Compartment ${group.title}`,
      rows: sortNaturally(group.rows, ({ number }) => number),
    }),
  );
}
