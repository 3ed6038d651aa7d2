import { formatCalendarDay } from '@/domain/calendarDays';
import { formatNumber, formatVolume } from '@/domain/format';
import { sumVolumes } from '@/domain/volume';

/** A `day` cell holds a `CalendarDay`. `null` is an empty cell. */
export type CellValue = string | number | null;

/** `volume` and `count` columns have totals. */
export type ColumnType = 'text' | 'day' | 'count' | 'volume' | 'number' | 'coordinate';

export interface ReportColumn<Row = unknown> {
  title: string;
  type: ColumnType;
  /** The column's relative width in the PDF. Without it, only the workbook has the column. */
  pdfWidth?: number;
  getValue(row: Row): CellValue;
}

export interface RowGroup<Row = unknown> {
  title: string;
  rows: Row[];
}

export interface ReportTable<Row = unknown> {
  name: string;
  /** What one row stands for, if the PDF's totals should count the rows. */
  rowNoun?: string;
  columns: readonly ReportColumn<Row>[];
  /** In no fixed order. */
  rows: readonly Row[];
  /** Returns `rows` in their printed order. Only an export pays for the sort. */
  listGroups(): RowGroup<Row>[];
}

/** The one model from which the preview, the workbook and the PDF are rendered. */
export interface Report {
  table: ReportTable;
  teamName: string;
  /** Labelled lines under the title, such as the filters. */
  details: { label: string; value: string }[];
  /** What distinguishes this report's file from others of its kind. */
  fileNameParts: string[];
  createdAt: number;
  notes: string[];
  /** The chart shows the solid volume for each value of this column. */
  chartColumn: ReportColumn;
  /** The workbook's second sheet. It is created only for an export, because it can be long. */
  logPieces?: { rowCount: number; createTable(): ReportTable };
  /** The PDF ends with a signature line for each label. */
  signatureLabels?: string[];
}

export function isNumericColumn({ type }: ReportColumn): boolean {
  return type !== 'text' && type !== 'day';
}

export function isSummedColumn({ type }: ReportColumn): boolean {
  return type === 'volume' || type === 'count';
}

/** Returns the exact total, or `null` if the column is not summed or all of its cells are empty. */
export function sumColumn(column: ReportColumn, rows: readonly unknown[]): number | null {
  if (!isSummedColumn(column) || rows.every((row) => column.getValue(row) === null)) return null;
  return sumVolumes(rows, (row) => Number(column.getValue(row)));
}

export function formatCell({ type }: ReportColumn, value: CellValue): string {
  if (value === null) return type === 'volume' ? formatVolume(null) : '';
  if (typeof value === 'string') return type === 'day' ? formatCalendarDay(value) : value;
  if (type === 'volume') return formatVolume(value);
  return type === 'count' ? formatNumber(value) : String(value);
}
