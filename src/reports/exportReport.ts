import type { AppServices } from '@/services/appServices';

import { createFileName } from './exportText';
import { renderReportHtml } from './pdf/renderReportHtml';
import type { Report } from './reportTable';
import { renderWorkbook, type WorkbookStep } from './workbook/renderWorkbook';

const XLSX_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  uti: 'org.openxmlformats.spreadsheetml.sheet',
};

export type ExportFormat = 'xlsx' | 'pdf';
export type ExportStep = 'collecting' | WorkbookStep | 'printing' | 'sharing';

interface ExportOptions {
  services: Pick<AppServices, 'printing' | 'sharing'>;
  /** Awaited before each step, so that the caller can show it before the thread is busy. */
  onStep(step: ExportStep): Promise<void>;
}

async function exportWorkbook(report: Report, { services, onStep }: ExportOptions): Promise<void> {
  const bytes = await renderWorkbook(report, onStep);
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
