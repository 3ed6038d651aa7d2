import { buildStack } from '@dev/testing/recordBuilders';
import { createReportSource, NO_REPORT_FILTER } from '@dev/testing/reportFixtures';

import { createReport } from './createReport';
import { checkExportLimits, EXPORT_LIMITS } from './exportLimits';

function createStackList(stackCount, pieceCount = 0) {
  const stacks = Array(stackCount).fill(buildStack({ pieces: Array(pieceCount) }));
  return createReport('stackList', NO_REPORT_FILTER, createReportSource({ stacks }), 0);
}

test('accepts a PDF at the row limit', () => {
  expect(checkExportLimits(createStackList(EXPORT_LIMITS.maxPdfRowCount), 'pdf')).toBeUndefined();
});

test('offers a workbook for a PDF over the row limit', () => {
  expect(
    checkExportLimits(createStackList(EXPORT_LIMITS.maxPdfRowCount + 1), 'pdf').alternative.format,
  ).toBe('xlsx');
});

test('refuses a workbook over the row limit', () => {
  const violation = checkExportLimits(
    createStackList(EXPORT_LIMITS.maxWorkbookRowCount + 1),
    'xlsx',
  );

  expect(violation.message).toContain('up to 30,000 rows, and this report has 30,001');
  expect(violation.alternative).toBeUndefined();
});

test('offers a workbook that states the omission of too many log pieces', () => {
  const { report } = checkExportLimits(createStackList(100, 2000), 'xlsx').alternative;

  expect(report.notes).toEqual(['Log pieces are not listed. Their volumes are included.']);
  expect(checkExportLimits(report, 'xlsx')).toBeUndefined();
});

test('log pieces do not limit a PDF', () => {
  expect(checkExportLimits(createStackList(100, 2000), 'pdf')).toBeUndefined();
});
