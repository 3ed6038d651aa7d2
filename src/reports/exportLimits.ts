import { formatNumber } from '@/domain/format';

import type { ExportFormat } from './exportReport';
import type { Report } from './reportTable';

/** docs/reports.md has the measurements behind these limits. */
export const EXPORT_LIMITS = {
  maxPdfRowCount: 3000,
  maxWorkbookRowCount: 30_000,
  maxLogPieceCount: 60_000,
} as const;

const NARROWING_ADVICE = 'choose a shorter period or one compartment';

interface LimitViolation {
  title: string;
  message: string;
  /** What the user can export instead. */
  alternative?: { label: string; report: Report; format: ExportFormat };
}

function describeExcess(subject: string, limit: number, noun: string, count: number): string {
  return `${subject} holds up to ${formatNumber(limit)} ${noun}, and this report has ${formatNumber(count)}.`;
}

function omitLogPieces(report: Report): Report {
  const note = 'Log pieces are not listed. Their volumes are included.';
  return { ...report, logPieces: undefined, notes: [...report.notes, note] };
}

/** Returns `undefined` if `report` can be exported in `format` as it is. */
export function checkExportLimits(
  report: Report,
  format: ExportFormat,
): LimitViolation | undefined {
  const { maxPdfRowCount, maxWorkbookRowCount, maxLogPieceCount } = EXPORT_LIMITS;
  const rowCount = report.table.rows.length;
  const pieceCount = report.logPieces?.rowCount ?? 0;
  if (rowCount > maxWorkbookRowCount) {
    return {
      title: 'Too long to export',
      message: `${describeExcess('A workbook', maxWorkbookRowCount, 'rows', rowCount)} Please ${NARROWING_ADVICE}.`,
    };
  }
  if (format === 'pdf' && rowCount > maxPdfRowCount) {
    return {
      title: 'Too long for a PDF',
      message: `${describeExcess('A PDF', maxPdfRowCount, 'rows', rowCount)} Use Excel, or ${NARROWING_ADVICE}.`,
      alternative: { label: 'Use Excel', report, format: 'xlsx' },
    };
  }
  if (format === 'xlsx' && pieceCount > maxLogPieceCount) {
    return {
      title: 'Too many log pieces',
      message: `${describeExcess('A workbook', maxLogPieceCount, 'log pieces', pieceCount)} Leave out their sheet, or ${NARROWING_ADVICE}. The totals stay the same.`,
      alternative: { label: 'Leave out', report: omitLogPieces(report), format },
    };
  }
  return undefined;
}
