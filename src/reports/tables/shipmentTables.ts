import type { Shipment, ShipmentLine } from '@/domain/records';
import { compareShipments, describeShipment } from '@/domain/shipments';

import type { ReportSource } from '../reportSource';
import type { ReportColumn, ReportTable } from '../reportTable';
import {
  createCompartmentColumn,
  DESCRIPTION_COLUMNS,
  groupByCompartment,
  M3_COLUMN,
  NUMBER_COLUMN,
  STER_COLUMN,
} from './stackColumns';

interface ShipmentRow extends ShipmentLine {
  shipment: Shipment;
}

export const DESTINATION_COLUMN: ReportColumn<ShipmentRow> = {
  title: 'Destination',
  type: 'text',
  getValue: ({ shipment }) => shipment.destination,
};

/** Has one row for each line that `listLines` returns, and one group for each shipment. */
export function createShipmentsTable(
  shipments: readonly Shipment[],
  listLines: (shipment: Shipment) => ShipmentLine[],
  { compartments }: ReportSource,
): ReportTable<ShipmentRow> {
  const loads = [...shipments]
    .sort(compareShipments)
    .map((shipment) => ({
      shipment,
      rows: listLines(shipment).map((line) => ({ ...line, shipment })),
    }))
    .filter(({ rows }) => rows.length > 0);
  return {
    name: 'Shipments',
    rowNoun: 'stack',
    rows: loads.flatMap(({ rows }) => rows),
    listGroups: () =>
      loads.map(({ shipment, rows }) => ({
        title: describeShipment(shipment),
        rows: groupByCompartment(rows, compartments).flatMap((group) => group.rows),
      })),
    columns: [
      { title: 'Date', type: 'day', getValue: ({ shipment }) => shipment.date },
      { title: 'Plate', type: 'text', getValue: ({ shipment }) => shipment.plate },
      DESTINATION_COLUMN,
      NUMBER_COLUMN,
      { ...createCompartmentColumn(compartments), pdfWidth: 84 },
      ...DESCRIPTION_COLUMNS,
      STER_COLUMN,
      M3_COLUMN,
    ],
  };
}

export function createLoadListTable(
  lines: readonly ShipmentLine[],
  { compartments }: ReportSource,
): ReportTable<ShipmentLine> {
  return {
    name: 'Load list',
    rowNoun: 'stack',
    rows: lines,
    listGroups: () => groupByCompartment(lines, compartments),
    columns: [NUMBER_COLUMN, ...DESCRIPTION_COLUMNS, STER_COLUMN, M3_COLUMN],
  };
}
