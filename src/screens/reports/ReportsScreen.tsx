import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { HeaderFigure, HeaderWell } from '@/components/HeaderWell';
import { Notice } from '@/components/Notice';
import { Screen, ScrollBody } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { TabHeader } from '@/components/TabHeader';
import { Tag } from '@/components/Tag';
import { formatVolume } from '@/domain/format';
import { useReportExport } from '@/hooks/useReportExport';
import { useReportSource } from '@/hooks/useReportSource';
import { useServices } from '@/hooks/useServices';
import { useIsRestoring } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import { createReport, type ReportType } from '@/reports/createReport';
import { createReportPreview } from '@/reports/reportPreview';

import { ExportBar } from './ExportBar';
import { type FilterSelection, getSelectedRange, ReportFilters } from './ReportFilters';
import { ReportPreviewCard } from './ReportPreviewCard';

const NO_FILTERS: FilterSelection = { period: null, compartmentId: null };

const TYPE_OPTIONS = [
  { value: 'stackList', label: 'Stack list' },
  { value: 'volumeSummary', label: 'Summary' },
  { value: 'shipments', label: 'Shipments' },
] as const;

const DESCRIPTIONS: Record<ReportType, string> = {
  stackList:
    'The report lists every stack, in stock or shipped. Excel adds dimensions, coordinates and log pieces.',
  volumeSummary: 'The report sums all stacks, in stock or shipped, by species, product and class.',
  shipments: 'The report lists each shipment with its stacks, as they were when loaded.',
};

export function ReportsScreen(): ReactElement {
  const { clock } = useServices();
  const source = useValueWhileFocused(useReportSource());
  const isRestoring = useIsRestoring();
  const today = useToday();
  const { state: exportState, startExport, clearFailure } = useReportExport();
  const [type, setType] = useState<ReportType>('stackList');
  const [selection, setSelection] = useState(NO_FILTERS);

  const { report, preview } = useMemo(() => {
    const filter = {
      dayRange: getSelectedRange(selection, today),
      compartmentId: selection.compartmentId,
    };
    const report = createReport(type, filter, source, clock.now());
    return { report, preview: createReportPreview(report) };
  }, [type, selection, today, source, clock]);

  function changeType(newType: ReportType): void {
    clearFailure();
    setType(newType);
  }

  function changeSelection(newSelection: FilterSelection): void {
    clearFailure();
    setSelection(newSelection);
  }

  function renderPreview(): ReactElement {
    if (preview.rowCount > 0) {
      return (
        <ReportPreviewCard report={report} preview={preview} description={DESCRIPTIONS[type]} />
      );
    }
    if (isRestoring) return <LoadingState message="Downloading your team’s records…" />;
    const recordName = type === 'shipments' ? 'shipment' : 'stack';
    if (selection.period === null && selection.compartmentId === null) {
      return (
        <EmptyState
          icon="document-text-outline"
          title="Nothing to export"
          message={`Record a ${recordName}, and it appears here.`}
        />
      );
    }
    return (
      <Notice
        tone="amber"
        title="Nothing to export"
        message={`No ${recordName} matches these filters.`}
        action={{ label: 'Clear filters', onPress: () => changeSelection(NO_FILTERS) }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title="Reports">
        <HeaderWell>
          <HeaderFigure
            label={report.table.name}
            value={formatVolume(preview.volumeM3)}
            unit="m³"
          />
          {preview.volumeSter !== null && (
            <Tag tone="green" label={`${formatVolume(preview.volumeSter)} ster`} />
          )}
        </HeaderWell>
      </TabHeader>
      <ScrollBody>
        <SyncNotice />
        <SegmentedControl options={TYPE_OPTIONS} value={type} onChange={changeType} />
        <ReportFilters selection={selection} today={today} onChange={changeSelection} />
        {renderPreview()}
      </ScrollBody>
      <ExportBar
        state={exportState}
        onExport={(format) => void startExport({ ...report, createdAt: clock.now() }, format)}
      />
    </Screen>
  );
}
