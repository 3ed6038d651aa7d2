import { useState } from 'react';

import { getErrorMessage } from '@/domain/errors';
import { checkExportLimits } from '@/reports/exportLimits';
import { type ExportFormat, exportReport, type ExportStep } from '@/reports/exportReport';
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

  async function startExport(report: Report, format: ExportFormat): Promise<void> {
    if (report.table.rows.length === 0) return toast.showInfo('Nothing to export');
    const violation = checkExportLimits(report, format);
    if (!violation) return runExport(report, format);
    const { title, message, alternative } = violation;
    if (!alternative) return setState({ status: 'failed', message });
    if (await confirm({ title, message, confirmLabel: alternative.label })) {
      await startExport(alternative.report, alternative.format);
    }
  }

  function clearFailure(): void {
    if (state.status === 'failed') setState({ status: 'idle' });
  }

  return { state, startExport, clearFailure };
}
