import { SSF, utils, type WorkBook, write } from 'xlsx';

import type { Report, ReportTable } from '../reportTable';
import { CUSTOM_NUMBER_FORMATS } from './cellStyles';
import { createSheet, HEADING_ROW_NUMBER } from './createSheet';
import { formatWorkbook } from './formatWorkbook';

export type WorkbookStep = 'writing' | 'compressing';

export function listWorkbookTables({ table, logPieces }: Report): ReportTable[] {
  return logPieces?.rowCount ? [table, logPieces.createTable()] : [table];
}

function createWorkbook(report: Report): WorkBook {
  const tables = listWorkbookTables(report);
  const workbook = utils.book_new();
  for (const table of tables) {
    utils.book_append_sheet(workbook, createSheet(report, table), table.name);
  }
  const printTitles = tables.map(({ name }, sheetIndex) => ({
    Name: '_xlnm.Print_Titles',
    Sheet: sheetIndex,
    Ref: `'${name}'!$${HEADING_ROW_NUMBER}:$${HEADING_ROW_NUMBER}`,
  }));
  return Object.assign(workbook, {
    Props: { Title: report.table.name },
    Workbook: { Names: printTitles },
    SSF: { ...SSF.get_table(), ...CUSTOM_NUMBER_FORMATS },
  });
}

/** @param onStep Awaited before each slow step, so that the caller can show it. */
export async function renderWorkbook(
  report: Report,
  onStep: (step: WorkbookStep) => Promise<void>,
): Promise<Uint8Array> {
  const workbook = createWorkbook(report);
  await onStep('writing');
  const workbookBytes: Uint8Array = write(workbook, {
    // A `Uint8Array` where there is no `Buffer`. The 'array' type takes three times as long.
    type: 'buffer',
    bookType: 'xlsx',
    // Without shared strings, text is stored as formula results, which some viewers do not show.
    bookSST: true,
  });
  await onStep('compressing');
  return formatWorkbook(workbookBytes);
}
