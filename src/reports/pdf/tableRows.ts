import { escape } from 'html-escaper';

import { formatCount, joinLabels } from '@/domain/format';

import { sanitizeText } from '../exportText';
import {
  formatCell,
  isNumericColumn,
  isSummedColumn,
  type ReportColumn,
  type ReportTable,
  sumColumn,
} from '../reportTable';
import {
  type Block,
  CELL_PADDING,
  CONTENT_WIDTH,
  estimateLineCount,
  LINE_HEIGHT,
} from './pageLayout';

const BORDER_WIDTH = 1;
/** Bold text is about a tenth wider. */
const BOLD_WIDTH_FACTOR = 1.1;

export interface PageColumn {
  column: ReportColumn;
  width: number;
}

interface Cell {
  text: string;
  width: number;
  isNumeric?: boolean;
  columnSpan?: number;
}

export function escapeText(text: string): string {
  return escape(sanitizeText(text));
}

function sumWidths(columns: readonly PageColumn[]): number {
  return columns.reduce((total, { width }) => total + width, 0);
}

/** Returns the columns that the PDF has, scaled to the width of the page. */
export function listPageColumns(table: ReportTable): PageColumn[] {
  const columns = table.columns.flatMap((column) =>
    column.pdfWidth ? [{ column, width: column.pdfWidth }] : [],
  );
  const scale = CONTENT_WIDTH / sumWidths(columns);
  return columns.map(({ column, width }) => ({ column, width: Math.floor(width * scale) }));
}

function createRow(cells: readonly Cell[], className?: string): Block {
  const cellsHtml = cells.map(({ text, isNumeric, columnSpan }) => {
    const attributes = `${isNumeric ? ' class="numeric"' : ''}${columnSpan ? ` colspan="${columnSpan}"` : ''}`;
    return `<td${attributes}>${escapeText(text)}</td>`;
  });
  // Numeric cells do not wrap.
  const lineCounts = cells.map(({ text, width, isNumeric }) =>
    isNumeric ? 1 : estimateLineCount(text, width - 2 * CELL_PADDING),
  );
  return {
    html: `<tr${className ? ` class="${className}"` : ''}>${cellsHtml.join('')}</tr>`,
    height: Math.max(...lineCounts) * LINE_HEIGHT + 2 * CELL_PADDING + BORDER_WIDTH,
  };
}

function createCell({ column, width }: PageColumn, text: string): Cell {
  return { text, width, isNumeric: isNumericColumn(column) };
}

function createLabelCell(columns: readonly PageColumn[], text: string): Cell {
  return { text, width: sumWidths(columns) / BOLD_WIDTH_FACTOR, columnSpan: columns.length };
}

export function createHeadingRow(columns: readonly PageColumn[]): Block {
  return createRow(columns.map((pageColumn) => createCell(pageColumn, pageColumn.column.title)));
}

export function createGroupTitleRow(columns: readonly PageColumn[], title: string): Block {
  return createRow([createLabelCell(columns, title)], 'group');
}

export function createDataRow(columns: readonly PageColumn[], row: unknown): Block {
  return createRow(
    columns.map((pageColumn) =>
      createCell(pageColumn, formatCell(pageColumn.column, pageColumn.column.getValue(row))),
    ),
  );
}

/** Requires the summed columns to be the last ones. */
export function createTotalRow(
  columns: readonly PageColumn[],
  rows: readonly unknown[],
  kind: 'subtotal' | 'total',
  rowNoun: string | undefined,
): Block {
  const labelColumns = columns.filter(({ column }) => !isSummedColumn(column));
  const totalCells = columns
    .slice(labelColumns.length)
    .map((pageColumn) =>
      createCell(pageColumn, formatCell(pageColumn.column, sumColumn(pageColumn.column, rows))),
    );
  const label = joinLabels(
    kind === 'total' ? 'Total' : 'Subtotal',
    rowNoun && formatCount(rows.length, rowNoun),
  );
  return createRow([createLabelCell(labelColumns, label), ...totalCells], kind);
}
