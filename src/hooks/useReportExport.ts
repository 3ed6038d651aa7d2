import { useState } from 'react';

import { getErrorMessage } from '@/domain/errors';
import { formatNumber } from '@/domain/format';
import {
  type ExportFormat,
  exportReport,
  type ExportStep,
  MAX_PDF_ROW_COUNT,
} from '@/reports/exportReport';
import type { Report } from '@/reports/reportTable';

import { useConfirm, useToast } from './useFeedback';
import { useServices } from './useServices';

/** Long enough for a frame to be drawn before a step blocks the JavaScript thread. */
const FRAME_DELAY_MS = 30;

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; format: ExportFormat; step: ExportStep }
  | { status: 'failed'; message: string };

interface ReportExport {
  state: ExportState;
  startExport(report: Report, format: ExportFormat): Promise<void>;
  clearFailure(): void;
}

export function useReportExport(): ReportExport {
  const services = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function runExport(report: Report, format: ExportFormat): Promise<void> {
    function onStep(step: ExportStep): Promise<void> {
      setState({ status: 'running', format, step });
      return new Promise((resolve) => setTimeout(resolve, FRAME_DELAY_MS));
    }
    try {
      await exportReport(report, format, { services, onStep });
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', message: getErrorMessage(error) });
    }
  }

  function confirmWorkbookInstead(rowCount: number): Promise<boolean> {
    return confirm({
      title: 'Too long for a PDF',
      message: `A PDF holds up to ${formatNumber(MAX_PDF_ROW_COUNT)} rows, and this report has ${formatNumber(rowCount)}. Export it to Excel, or choose a shorter period or one compartment.`,
      confirmLabel: 'Use Excel',
    });
  }

  async function startExport(report: Report, format: ExportFormat): Promise<void> {
    const rowCount = report.table.rows.length;
    if (rowCount === 0) {
      toast.showInfo('Nothing to export');
    } else if (format === 'xlsx' || rowCount <= MAX_PDF_ROW_COUNT) {
      await runExport(report, format);
    } else if (await confirmWorkbookInstead(rowCount)) {
      await runExport(report, 'xlsx');
    }
  }

  function clearFailure(): void {
    if (state.status === 'failed') setState({ status: 'idle' });
  }

  return { state, startExport, clearFailure };
}
