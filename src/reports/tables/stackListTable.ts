import { getCalendarDay } from '@/domain/calendarDays';
import type { LogPiece, Stack } from '@/domain/records';
import { getStackStatus } from '@/domain/shipments';

import type { ReportSource } from '../reportSource';
import type { ReportColumn, ReportTable } from '../reportTable';
import {
  CLASS_COLUMN,
  createCompartmentColumn,
  DESCRIPTION_COLUMNS,
  groupByCompartment,
  M3_COLUMN,
  NUMBER_COLUMN,
  SPECIES_COLUMN,
  STER_COLUMN,
} from './stackColumns';

interface LogPieceRow extends LogPiece {
  stack: Stack;
  pieceNumber: number;
}

export function createStackListTable(
  stacks: readonly Stack[],
  { assignments, compartments, getMemberName }: ReportSource,
): ReportTable<Stack> {
  return {
    name: 'Stack list',
    rowNoun: 'stack',
    rows: stacks,
    listGroups: () => groupByCompartment(stacks, compartments),
    columns: [
      NUMBER_COLUMN,
      createCompartmentColumn(compartments),
      ...DESCRIPTION_COLUMNS,
      {
        title: 'Recorded',
        type: 'day',
        pdfWidth: 78,
        getValue: ({ createdAt }) => getCalendarDay(createdAt),
      },
      {
        title: 'Status',
        type: 'text',
        pdfWidth: 56,
        getValue: ({ id }) =>
          getStackStatus(id, assignments) === 'shipped' ? 'Shipped' : 'In stock',
      },
      { title: 'Length (m)', type: 'number', getValue: ({ lengthM }) => lengthM },
      { title: 'Width (m)', type: 'number', getValue: ({ widthM }) => widthM },
      { title: 'Height (m)', type: 'number', getValue: ({ heightM }) => heightM },
      { title: 'm³ per ster', type: 'number', getValue: ({ m3PerSter }) => m3PerSter },
      {
        title: 'Pieces',
        type: 'count',
        pdfWidth: 48,
        getValue: ({ pieces }) => pieces.length || null,
      },
      STER_COLUMN,
      M3_COLUMN,
      { title: 'Latitude', type: 'coordinate', getValue: ({ position }) => position?.lat ?? null },
      { title: 'Longitude', type: 'coordinate', getValue: ({ position }) => position?.lng ?? null },
      { title: 'Recorded by', type: 'text', getValue: ({ createdBy }) => getMemberName(createdBy) },
      { title: 'Note', type: 'text', getValue: ({ note }) => note },
    ],
  };
}

function listPieceRows(stack: Stack): LogPieceRow[] {
  return stack.pieces.map((piece, index) => ({ ...piece, stack, pieceNumber: index + 1 }));
}

export function createLogPieceTable(
  stacks: readonly Stack[],
  { compartments }: ReportSource,
): ReportTable<LogPieceRow> {
  const logStacks = stacks.filter(({ pieces }) => pieces.length > 0);
  const groups = groupByCompartment(logStacks, compartments).map(({ title, rows }) => ({
    title,
    rows: rows.flatMap(listPieceRows),
  }));
  const stackColumns: ReportColumn<Stack>[] = [
    NUMBER_COLUMN,
    createCompartmentColumn(compartments),
    SPECIES_COLUMN,
    CLASS_COLUMN,
  ];
  return {
    name: 'Log pieces',
    rows: groups.flatMap(({ rows }) => rows),
    listGroups: () => groups,
    columns: [
      ...stackColumns.map((column) => ({
        ...column,
        getValue: ({ stack }: LogPieceRow) => column.getValue(stack),
      })),
      { title: 'Piece', type: 'number', getValue: ({ pieceNumber }) => pieceNumber },
      { title: 'Length (m)', type: 'number', getValue: ({ lengthM }) => lengthM },
      {
        title: 'Mid-diameter (cm)',
        type: 'number',
        getValue: ({ midDiameterCm }) => midDiameterCm,
      },
      M3_COLUMN,
    ],
  };
}
