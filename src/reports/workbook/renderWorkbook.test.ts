import JSZip from 'jszip';

import { buildCompartment, buildShipment, buildStack } from '@dev/testing/recordBuilders';
import {
  createReportSource,
  getColumnCells,
  NO_REPORT_FILTER,
  readSheet,
} from '@dev/testing/reportFixtures';

import { createReport } from '../createReport';
import { renderWorkbook } from './renderWorkbook';

const NOW = new Date(2027, 0, 10, 14, 30).getTime();

function renderReport(type, records, filter = NO_REPORT_FILTER) {
  return renderWorkbook(
    createReport(type, filter, createReportSource(records), NOW),
    async () => {},
  );
}

async function readStackCell(fields, title) {
  const bytes = await renderReport('stackList', { stacks: [buildStack(fields)] });
  return getColumnCells(await readSheet(bytes), title)[0];
}

async function readEntryXml(path, fields = {}) {
  const archive = await JSZip.loadAsync(
    await renderReport('stackList', { stacks: [buildStack(fields)] }),
  );
  return archive.file(path).async('string');
}

describe('text', () => {
  test.each(['=1+1', '007', '3-4', '1e5', '@SUM(A1)', '<b>&"', 'Ğİışç 🌲'])(
    '%s stays text',
    async (number) => {
      expect(await readStackCell({ number }, 'Stack')).toBe(number);
    },
  );

  test('control characters and line breaks become a space', async () => {
    expect(await readStackCell({ note: 'wet\r\nroad\u0000side' }, 'Note')).toBe('wet road side');
  });

  test('half of a surrogate pair becomes the replacement character', async () => {
    expect(await readStackCell({ note: 'cut \ud83c' }, 'Note')).toBe('cut \ufffd');
  });

  test('text that looks like an escape sequence is escaped', async () => {
    expect(await readEntryXml('xl/sharedStrings.xml', { note: '_x0041_' })).toContain(
      '_x005F_x0041_',
    );
  });
});

describe('dates', () => {
  test.each([0, 23])('a stack recorded at %i:30 has its local day', async (hour) => {
    const createdAt = new Date(2027, 2, 28, hour, 30).getTime();

    expect(await readStackCell({ createdAt }, 'Recorded')).toEqual(
      new Date('2027-03-28T00:00:00Z'),
    );
  });

  test('a shipment has its own day', async () => {
    const bytes = await renderReport('shipments', {
      shipments: [buildShipment([buildStack()], { date: '2027-01-01' })],
    });

    expect(getColumnCells(await readSheet(bytes), 'Date')[0]).toEqual(
      new Date('2027-01-01T00:00:00Z'),
    );
  });
});

test('coordinates are numbers', async () => {
  const position = { lat: -40.612841, lng: 0, accuracyM: 4 };

  expect(await readStackCell({ position }, 'Latitude')).toBe(-40.612841);
  expect(await readStackCell({ position }, 'Longitude')).toBe(0);
});

test('log pieces have a sheet of their own', async () => {
  const pieces = [
    { lengthM: 4, midDiameterCm: 30, volumeM3: 0.283 },
    { lengthM: 3, midDiameterCm: 20, volumeM3: 0.094 },
  ];
  const bytes = await renderReport('stackList', {
    stacks: [buildStack({ productType: 'log', pieces })],
  });

  expect(getColumnCells(await readSheet(bytes, 'Log pieces'), 'Solid (m³)')).toEqual([
    0.283, 0.094, 0.377,
  ]);
});

test('the team, the creation time and the filters are stated', async () => {
  const compartment = buildCompartment({ code: '112', name: 'North slope' });
  const stacks = [buildStack({ compartmentId: compartment.id, createdAt: NOW })];
  const filter = {
    compartmentId: compartment.id,
    dayRange: { firstDay: '2027-01-01', lastDay: '2027-01-31' },
  };

  const rows = await readSheet(
    await renderReport(
      'volumeSummary',
      { stacks, compartments: [compartment], teamName: 'Aladağ' },
      filter,
    ),
  );

  expect(rows.slice(0, 3).map(([text]) => text)).toEqual([
    'Volume summary',
    'Team: Aladağ · Created: 10 Jan 2027, 14:30',
    'Period: 1 Jan 2027 to 31 Jan 2027 · Compartment: 112 · North slope',
  ]);
});

test.each([
  ['a filter over the data rows only', 'xl/worksheets/sheet1.xml', '<autoFilter ref="A5:S6"/>'],
  [
    'totals that follow the filter',
    'xl/worksheets/sheet1.xml',
    '<f>ROUND(SUBTOTAL(9,O6:O6),3)</f>',
  ],
  ['frozen headings', 'xl/worksheets/sheet1.xml', '<pane ySplit="5"'],
  ['fit-to-page printing', 'xl/worksheets/sheet1.xml', '<pageSetUpPr fitToPage="1"/>'],
  ['A4 pages', 'xl/worksheets/sheet1.xml', '<pageSetup paperSize="9"'],
  ['an absolute filter range', 'xl/workbook.xml', '!$A$5:$S$6<'],
  ['volumes with three decimals', 'xl/styles.xml', 'formatCode="#,##0.000"'],
  ['bold fonts', 'xl/styles.xml', '<font><b/>'],
  ['filled headings', 'xl/styles.xml', 'fontId="2" fillId="2"'],
])('the workbook has %s', async (_feature, path, expectedXml) => {
  expect(await readEntryXml(path)).toContain(expectedXml);
});
