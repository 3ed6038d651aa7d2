import readXlsxFile, { type Row } from 'read-excel-file/node';

import { createCompartmentIndex } from '@/domain/compartments';
import type { Compartment, Shipment, Stack } from '@/domain/records';
import { assignStacksToShipments } from '@/domain/shipments';
import type { ReportFilter } from '@/reports/reportFilter';
import type { ReportSource } from '@/reports/reportSource';
import { HEADING_ROW_NUMBER } from '@/reports/workbook/createSheet';

export function createReportSource(records: {
  stacks?: Stack[];
  shipments?: Shipment[];
  compartments?: Compartment[];
  teamName?: string;
}): ReportSource {
  const { stacks = [], shipments = [], compartments = [], teamName = 'North District' } = records;
  return {
    teamName,
    stacks,
    shipments,
    assignments: assignStacksToShipments(shipments),
    compartments: createCompartmentIndex(compartments),
    getMemberName: () => 'Demo Owner',
  };
}

export const NO_REPORT_FILTER: ReportFilter = { dayRange: null, compartmentId: null };

/** Returns a copy of `shipment` whose stacks were all added at `addedAt`. */
export function withAddedAt(shipment: Shipment, addedAt: number): Shipment {
  return { ...shipment, lines: shipment.lines.map((line) => ({ ...line, addedAt })) };
}

/** Reads a sheet with a library other than the one that wrote it. */
export function readSheet(workbookBytes: Uint8Array, sheet: string | number = 1): Promise<Row[]> {
  return readXlsxFile(Buffer.from(workbookBytes), { sheet });
}

/** Returns the cells under the heading `title`: those of the data rows, then the total. */
export function getColumnCells(rows: Row[], title: string): unknown[] {
  const columnIndex = rows[HEADING_ROW_NUMBER - 1]!.indexOf(title);
  return rows
    .slice(HEADING_ROW_NUMBER)
    .filter((row) => row.some((cell) => cell !== null))
    .map((row) => row[columnIndex]);
}
