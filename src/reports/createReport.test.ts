import { buildCompartment, buildShipment, buildStack } from '@dev/testing/recordBuilders';
import { createReportSource, NO_REPORT_FILTER, withAddedAt } from '@dev/testing/reportFixtures';

import { createLoadList, createReport } from './createReport';
import { createFileName } from './exportText';

const NOW = new Date(2027, 0, 10, 12).getTime();
const JANUARY_5 = { firstDay: '2027-01-05', lastDay: '2027-01-05' };

function createTestReport(type, records, filter = {}) {
  return createReport(type, { ...NO_REPORT_FILTER, ...filter }, createReportSource(records), NOW);
}

function listRows({ table }) {
  return table.listGroups().flatMap(({ rows }) => rows);
}

function listNumbers(report) {
  return listRows(report).map(({ number }) => number);
}

describe('stack list', () => {
  test('is in the natural order of compartments, then of numbers', () => {
    const compartments = [buildCompartment({ code: '10' }), buildCompartment({ code: '9' })];
    const stacks = [
      buildStack({ number: 'A-1', compartmentId: compartments[0].id }),
      buildStack({ number: 'B-10', compartmentId: compartments[1].id }),
      buildStack({ number: 'B-2', compartmentId: compartments[1].id }),
    ];

    expect(listNumbers(createTestReport('stackList', { stacks, compartments }))).toEqual([
      'B-2',
      'B-10',
      'A-1',
    ]);
  });

  test('includes the first and the last millisecond of a local day, and no others', () => {
    const start = new Date(2027, 0, 5).getTime();
    const end = new Date(2027, 0, 6).getTime();
    const stacks = [start - 1, start, end - 1, end].map((createdAt, index) =>
      buildStack({ number: String(index), createdAt }),
    );

    expect(listNumbers(createTestReport('stackList', { stacks }, { dayRange: JANUARY_5 }))).toEqual(
      ['1', '2'],
    );
  });

  test('treats compartments with equal codes as one', () => {
    const compartments = ['5a', '5A', '6'].map((code) => buildCompartment({ code }));
    const stacks = compartments.map(({ id }, index) =>
      buildStack({ number: String(index), compartmentId: id }),
    );

    const report = createTestReport(
      'stackList',
      { stacks, compartments },
      { compartmentId: compartments[1].id },
    );

    expect(listNumbers(report)).toEqual(['0', '1']);
  });
});

describe('volume summary', () => {
  test('has a row for each species, product and class', () => {
    const oak = { species: 'Oak', productType: 'firewood', qualityClass: 'I' };
    const variants = [
      {},
      {},
      { qualityClass: 'II' },
      { productType: 'pulpwood' },
      { species: 'Fir' },
    ];
    const stacks = variants.map((variant) => buildStack({ ...oak, ...variant }));

    expect(listRows(createTestReport('volumeSummary', { stacks }))).toMatchObject([
      { ...oak, species: 'Fir', stackCount: 1 },
      { ...oak, stackCount: 2 },
      { ...oak, qualityClass: 'II', stackCount: 1 },
      { ...oak, productType: 'pulpwood', stackCount: 1 },
    ]);
  });

  test('joins spellings that differ in case', () => {
    const stacks = ['kızılçam', 'KIZILÇAM', 'Kızılçam'].map((species) => buildStack({ species }));

    expect(listRows(createTestReport('volumeSummary', { stacks }))).toMatchObject([
      { stackCount: 3 },
    ]);
  });
});

describe('shipments', () => {
  const [firstStack, secondStack] = ['A-1', 'A-2'].map((number) => buildStack({ number }));
  const overlappingShipments = [
    withAddedAt(buildShipment([firstStack]), 1),
    withAddedAt(buildShipment([firstStack, secondStack]), 2),
  ];

  test('are filtered by their own date', () => {
    const shipments = [
      buildShipment([firstStack], { date: '2027-01-05' }),
      buildShipment([secondStack], { date: '2027-01-06' }),
    ];

    expect(
      listNumbers(createTestReport('shipments', { shipments }, { dayRange: JANUARY_5 })),
    ).toEqual(['A-1']);
  });

  test('list only the lines from the chosen compartment', () => {
    const shipments = [buildShipment([firstStack, { ...secondStack, compartmentId: 'chosen' }])];

    expect(
      listNumbers(createTestReport('shipments', { shipments }, { compartmentId: 'chosen' })),
    ).toEqual(['A-2']);
  });

  test('list a stack that was shipped twice once, and say so', () => {
    const report = createTestReport('shipments', { shipments: overlappingShipments });

    expect(listNumbers(report).sort()).toEqual(['A-1', 'A-2']);
    expect(report.notes).toEqual(['Left out: 1 stack already counted on another shipment.']);
  });

  test('have a load list without the stacks that another shipment has', () => {
    const source = createReportSource({ shipments: overlappingShipments });

    expect(listNumbers(createLoadList(overlappingShipments[1], source, NOW))).toEqual(['A-2']);
  });
});

describe('file name', () => {
  test('has the report, the team and the date', () => {
    const report = createTestReport('stackList', { teamName: 'Aladağ District' });

    expect(createFileName(report, 'pdf')).toBe('Stack list - Aladağ District - 2027-01-10.pdf');
  });

  test('has the filters', () => {
    const compartment = buildCompartment({ code: '112' });
    const filter = {
      compartmentId: compartment.id,
      dayRange: { ...JANUARY_5, lastDay: '2027-01-08' },
    };
    const report = createTestReport(
      'shipments',
      { teamName: 'North', compartments: [compartment] },
      filter,
    );

    expect(createFileName(report, 'xlsx')).toBe(
      'Shipments - North - 112 - 2027-01-05 to 2027-01-08.xlsx',
    );
  });

  test('has no path separators or reserved characters', () => {
    const report = createTestReport('stackList', { teamName: '../a\\b:"c"\n50%?' });

    expect(createFileName(report, 'pdf')).toBe('Stack list - .. a b c 50 - 2027-01-10.pdf');
  });

  test('has no brackets, which are illegal in an Android file URI', () => {
    const report = createTestReport('stackList', { teamName: 'North [2]' });

    expect(createFileName(report, 'pdf')).toBe('Stack list - North 2 - 2027-01-10.pdf');
  });
});
