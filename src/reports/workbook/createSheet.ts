import { type CellObject, utils, type WorkSheet } from 'xlsx';

import type { CalendarDay } from '@/domain/calendarDays';
import { formatDateTime, joinLabels } from '@/domain/format';

import { sanitizeText } from '../exportText';
import {
  type CellValue,
  isNumericColumn,
  type Report,
  type ReportColumn,
  type ReportTable,
  sumColumn,
} from '../reportTable';
import { EMPHASIZED_STYLES, NUMBER_FORMATS } from './cellStyles';

/** One-based. Above it are the title, the team, the filters and the notes. */
export const HEADING_ROW_NUMBER = 5;

const MILLISECONDS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
const TITLE_HEIGHT_PT = 26;
const MAX_COLUMN_WIDTH = 50;
const FILTER_BUTTON_WIDTH = 4;
const CELL_PADDING = 2;
const MAX_VALUE_LENGTHS = { day: 10, count: 7, volume: 12, number: 6, coordinate: 11 };

type SheetRow = (CellObject | undefined)[];

/** Uses no local `Date`, which `xlsx` converts to the wrong day in some time zones. */
function getDaySerial(day: CalendarDay): number {
  return Date.parse(`${day}T00:00:00Z`) / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
}

function createTextCell(text: string, numberFormat?: string): CellObject {
  // Spreadsheet programs read `_x0041_` as "A" unless its underscore is escaped.
  const escapedText = sanitizeText(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return { t: 's', v: escapedText, z: numberFormat };
}

/** Returns a function that creates the cells of `column`. Equal text values share one cell. */
function createCellFactory({ type }: ReportColumn): (value: CellValue) => CellObject | undefined {
  const cellsByText = new Map<string, CellObject>();
  return (value) => {
    if (value === null || value === '') return undefined;
    if (typeof value === 'number') return { t: 'n', v: value, z: NUMBER_FORMATS[type] };
    const cell: CellObject =
      cellsByText.get(value) ??
      (type === 'day'
        ? { t: 'n', v: getDaySerial(value), z: NUMBER_FORMATS.day }
        : createTextCell(value));
    cellsByText.set(value, cell);
    return cell;
  };
}

function createHeadingCell(column: ReportColumn): CellObject {
  const style = EMPHASIZED_STYLES[isNumericColumn(column) ? 'numericHeading' : 'heading'];
  return createTextCell(column.title, style.numberFormat);
}

/** The formula follows the sheet's filters. Its stored result is the app's total. */
function createTotalCell(
  table: ReportTable,
  column: ReportColumn,
  columnIndex: number,
): CellObject {
  const { numberFormat } = EMPHASIZED_STYLES[column.type === 'volume' ? 'volumeTotal' : 'total'];
  const total = sumColumn(column, table.rows);
  if (total === null) return createTextCell(columnIndex === 0 ? 'Total' : '', numberFormat);
  const columnName = utils.encode_col(columnIndex);
  const range = `${columnName}${HEADING_ROW_NUMBER + 1}:${columnName}${HEADING_ROW_NUMBER + table.rows.length}`;
  return { t: 'n', v: total, f: `ROUND(SUBTOTAL(9,${range}),3)`, z: numberFormat };
}

function createPreambleRows(report: Report, table: ReportTable): SheetRow[] {
  const details = report.details.map(({ label, value }) => `${label}: ${value}`);
  return [
    [createTextCell(table.name, EMPHASIZED_STYLES.title.numberFormat)],
    [
      createTextCell(
        joinLabels(`Team: ${report.teamName}`, `Created: ${formatDateTime(report.createdAt)}`),
      ),
    ],
    [createTextCell(joinLabels(...details))],
    report.notes.length > 0 ? [createTextCell(report.notes.join(' '))] : [],
  ];
}

/** Returns a width in characters. A number that does not fit would be shown as "###". */
function calculateColumnWidth(column: ReportColumn, columnIndex: number, rows: SheetRow[]): number {
  let valueLength = column.type === 'text' ? 0 : MAX_VALUE_LENGTHS[column.type];
  for (const row of rows) {
    const value = row[columnIndex]?.v;
    if (typeof value === 'string') valueLength = Math.max(valueLength, value.length);
  }
  const width = Math.max(column.title.length + FILTER_BUTTON_WIDTH, valueLength + CELL_PADDING);
  return Math.min(width, MAX_COLUMN_WIDTH);
}

/** Has no subtotal rows, so that the sheet can be sorted, filtered and pivoted. */
export function createSheet(report: Report, table: ReportTable): WorkSheet {
  const { columns } = table;
  const cellFactories = columns.map((column) => ({
    column,
    createCell: createCellFactory(column),
  }));
  const dataRows = table
    .listGroups()
    .flatMap(({ rows }) => rows)
    .map((row) => cellFactories.map(({ column, createCell }) => createCell(column.getValue(row))));
  const totalRow = columns.map((column, index) => createTotalCell(table, column, index));
  // The empty row keeps the totals out of the filter's range.
  const sheetRows = [
    ...createPreambleRows(report, table),
    columns.map(createHeadingCell),
    ...dataRows,
    [],
    totalRow,
  ];
  const lastColumnName = utils.encode_col(columns.length - 1);
  // An array of rows is the "dense" sheet representation of `xlsx`.
  return Object.assign(sheetRows, {
    '!ref': `A1:${lastColumnName}${sheetRows.length}`,
    '!autofilter': {
      ref: `A${HEADING_ROW_NUMBER}:${lastColumnName}${HEADING_ROW_NUMBER + dataRows.length}`,
    },
    '!cols': columns.map((column, index) => ({
      wch: calculateColumnWidth(column, index, dataRows),
    })),
    '!rows': [{ hpt: TITLE_HEIGHT_PT }],
    '!margins': { left: 0.4, right: 0.4, top: 0.5, bottom: 0.6, header: 0.3, footer: 0.3 },
  });
}
