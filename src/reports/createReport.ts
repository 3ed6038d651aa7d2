import { formatCalendarDay, getCalendarDay } from '@/domain/calendarDays';
import { formatCount, joinLabels } from '@/domain/format';
import type { Shipment, ShipmentLine, Stack, StackDescription } from '@/domain/records';
import { listConflictingLines, listCountedLines } from '@/domain/shipments';

import {
  formatDayRange,
  getRangeTimestamps,
  isDayInRange,
  type ReportFilter,
} from './reportFilter';
import type { ReportSource } from './reportSource';
import type { Report } from './reportTable';
import {
  createLoadListTable,
  createShipmentsTable,
  DESTINATION_COLUMN,
} from './tables/shipmentTables';
import { PRODUCT_COLUMN, SPECIES_COLUMN } from './tables/stackColumns';
import { createLogPieceTable, createStackListTable } from './tables/stackListTable';
import { createVolumeSummaryTable } from './tables/volumeSummaryTable';

export type ReportType = 'stackList' | 'volumeSummary' | 'shipments';

type ReportContent = Pick<Report, 'table' | 'notes' | 'chartColumn' | 'logPieces'>;

function filterByCompartment<T extends StackDescription>(
  stacks: T[],
  { compartmentId }: ReportFilter,
  { compartments }: ReportSource,
): T[] {
  if (compartmentId === null) return stacks;
  const canonicalId = compartments.getCanonicalId(compartmentId);
  return stacks.filter((stack) => compartments.getCanonicalId(stack.compartmentId) === canonicalId);
}

function filterStacks(filter: ReportFilter, source: ReportSource): Stack[] {
  const { start, end } = getRangeTimestamps(filter.dayRange);
  const stacks = source.stacks.filter(({ createdAt }) => start <= createdAt && createdAt <= end);
  return filterByCompartment(stacks, filter, source);
}

function createShipmentsContent(filter: ReportFilter, source: ReportSource): ReportContent {
  const shipments = source.shipments.filter(({ date }) => isDayInRange(date, filter.dayRange));
  const listLines = (shipment: Shipment): ShipmentLine[] =>
    filterByCompartment(listCountedLines(shipment, source.assignments), filter, source);
  const conflictingLines = shipments.flatMap((shipment) =>
    listConflictingLines(shipment, source.assignments),
  );
  return {
    table: createShipmentsTable(shipments, listLines, source),
    chartColumn: DESTINATION_COLUMN,
    notes: describeConflicts(filterByCompartment(conflictingLines, filter, source)),
  };
}

function describeConflicts({ length }: readonly ShipmentLine[]): string[] {
  if (length === 0) return [];
  return [`Left out: ${formatCount(length, 'stack')} already counted on another shipment.`];
}

function createContent(
  type: ReportType,
  filter: ReportFilter,
  source: ReportSource,
): ReportContent {
  if (type === 'shipments') return createShipmentsContent(filter, source);
  const stacks = filterStacks(filter, source);
  if (type === 'volumeSummary') {
    return { table: createVolumeSummaryTable(stacks), chartColumn: SPECIES_COLUMN, notes: [] };
  }
  return {
    table: createStackListTable(stacks, source),
    logPieces: {
      rowCount: stacks.reduce((count, { pieces }) => count + pieces.length, 0),
      createTable: () => createLogPieceTable(stacks, source),
    },
    chartColumn: PRODUCT_COLUMN,
    notes: [],
  };
}

export function createReport(
  type: ReportType,
  filter: ReportFilter,
  source: ReportSource,
  now: number,
): Report {
  const { dayRange, compartmentId } = filter;
  const compartment =
    compartmentId === null ? undefined : source.compartments.resolve(compartmentId);
  return {
    ...createContent(type, filter, source),
    teamName: source.teamName,
    createdAt: now,
    details: [
      { label: 'Period', value: formatDayRange(dayRange) },
      {
        label: 'Compartment',
        value: compartment ? joinLabels(compartment.code, compartment.name) : 'All',
      },
    ],
    fileNameParts: [
      source.teamName,
      compartment?.code ?? '',
      dayRange ? formatDayRange(dayRange, (day) => day) : getCalendarDay(now),
    ],
  };
}

/** Creates the list that the driver of `shipment` carries. */
export function createLoadList(shipment: Shipment, source: ReportSource, now: number): Report {
  return {
    table: createLoadListTable(listCountedLines(shipment, source.assignments), source),
    chartColumn: PRODUCT_COLUMN,
    teamName: source.teamName,
    createdAt: now,
    details: [
      { label: 'Date', value: formatCalendarDay(shipment.date) },
      { label: 'Vehicle plate', value: shipment.plate },
      { label: 'Destination', value: shipment.destination },
    ],
    fileNameParts: [shipment.plate, shipment.date],
    notes: describeConflicts(listConflictingLines(shipment, source.assignments)),
    signatureLabels: ['Loaded by', 'Driver', 'Received by'],
  };
}
