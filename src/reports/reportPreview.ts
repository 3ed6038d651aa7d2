import { formatNumber } from '@/domain/format';

import { groupRows } from './groupRows';
import { type Report, sumColumn } from './reportTable';
import { M3_COLUMN, STER_COLUMN } from './tables/stackColumns';

const MAX_BAR_COUNT = 6;

export interface ChartBar {
  label: string;
  volumeM3: number;
}

export interface ReportPreview {
  rowCount: number;
  volumeSter: number | null;
  volumeM3: number;
  chartTitle: string;
  /** In descending order, except for a last bar that sums the remainder. */
  bars: ChartBar[];
}

function sumSolidVolume(rows: readonly unknown[]): number {
  return sumColumn(M3_COLUMN, rows) ?? 0;
}

function createBars({ table, chartColumn }: Report): ChartBar[] {
  const bars = groupRows(table.rows, (row) => String(chartColumn.getValue(row)))
    .map(({ title, rows }) => ({ label: title, volumeM3: sumSolidVolume(rows) }))
    .sort((first, second) => second.volumeM3 - first.volumeM3);
  if (bars.length <= MAX_BAR_COUNT) return bars;
  const remainder = bars.splice(MAX_BAR_COUNT - 1);
  return [
    ...bars,
    { label: `${formatNumber(remainder.length)} others`, volumeM3: sumSolidVolume(remainder) },
  ];
}

export function createReportPreview(report: Report): ReportPreview {
  const { rows } = report.table;
  return {
    rowCount: rows.length,
    volumeSter: sumColumn(STER_COLUMN, rows),
    volumeM3: sumSolidVolume(rows),
    chartTitle: `Volume by ${report.chartColumn.title.toLowerCase()}`,
    bars: createBars(report),
  };
}
