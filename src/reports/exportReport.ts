import { formatNumber } from '@/domain/format';
import type { AppServices } from '@/services/appServices';

import { createFileName } from './exportText';
import { renderReportHtml } from './pdf/renderReportHtml';
import type { Report } from './reportTable';
import {
  createWorkbook,
  listWorkbookTables,
  renderWorkbook,
  type WorkbookStep,
} from './workbook/renderWorkbook';

/** docs/reports.md has the measurements behind these limits. */
export const MAX_PDF_ROW_COUNT = 3000;
export const MAX_WORKBOOK_ROW_COUNT = 150_000;

const XLSX_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  uti: 'org.openxmlformats.spreadsheetml.sheet',
};

export type ExportFormat = 'xlsx' | 'pdf';
export type ExportStep = 'collecting' | WorkbookStep | 'printing' | 'sharing';

export interface ExportOptions {
  services: Pick<AppServices, 'printing' | 'sharing'>;
  /** Awaited before each step, so that the caller can show it before the thread is busy. */
  onStep(step: ExportStep): Promise<void>;
}

async function exportWorkbook(report: Report, { services, onStep }: ExportOptions): Promise<void> {
  const tables = listWorkbookTables(report);
  const rowCount = tables.reduce((count, { rows }) => count + rows.length, 0);
  if (rowCount > MAX_WORKBOOK_ROW_COUNT) {
    throw new Error(
      `A workbook holds up to ${formatNumber(MAX_WORKBOOK_ROW_COUNT)} rows, log pieces included, and this one has ${formatNumber(rowCount)}. Choose a shorter period or one compartment.`,
    );
  }
  const bytes = await renderWorkbook(createWorkbook(report, tables), onStep);
  await onStep('sharing');
  await services.sharing.shareFile({
    ...XLSX_TYPE,
    fileName: createFileName(report, 'xlsx'),
    bytes,
  });
}

async function exportPdf(report: Report, { services, onStep }: ExportOptions): Promise<void> {
  const html = renderReportHtml(report);
  await onStep('printing');
  await services.printing.sharePdf({ fileName: createFileName(report, 'pdf'), html });
}

/** Creates the file of a report that has rows, and opens the share sheet. */
export async function exportReport(
  report: Report,
  format: ExportFormat,
  options: ExportOptions,
): Promise<void> {
  await options.onStep('collecting');
  await (format === 'xlsx' ? exportWorkbook(report, options) : exportPdf(report, options));
}
