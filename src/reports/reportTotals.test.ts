import fc from 'fast-check';

import { buildShipment, buildStack } from '@dev/testing/recordBuilders';
import {
  createReportSource,
  getColumnCells,
  NO_REPORT_FILTER,
  readSheet,
} from '@dev/testing/reportFixtures';

import { createReport } from './createReport';
import { renderReportHtml } from './pdf/renderReportHtml';
import { createReportPreview } from './reportPreview';
import { renderWorkbook } from './workbook/renderWorkbook';

const RUN_OPTIONS = { seed: 1, numRuns: 12 };

const stacksArbitrary = fc.array(
  fc
    .record({
      thousandths: fc.integer({ min: 1, max: 3_000_000 }),
      species: fc.constantFrom(...'ABCDEFGHIJ'),
    })
    .map(({ thousandths, species }) => buildStack({ species, volumeM3: thousandths / 1000 })),
  { minLength: 1, maxLength: 60, size: 'max' },
);

/** Sums in integers, without the app's arithmetic. */
function sumThousandths(volumes) {
  return volumes.reduce((total, volume) => total + Number(volume.toFixed(3).replace('.', '')), 0);
}

describe.each(['stackList', 'volumeSummary', 'shipments'])('%s', (type) => {
  function checkProperty(checkTotal) {
    const property = fc.asyncProperty(stacksArbitrary, async (stacks) => {
      const shipments = stacks.map((stack) =>
        buildShipment([stack], { destination: stack.species }),
      );
      const report = createReport(
        type,
        NO_REPORT_FILTER,
        createReportSource({ stacks, shipments }),
        0,
      );
      await checkTotal(report, sumThousandths(stacks.map(({ volumeM3 }) => volumeM3)) / 1000);
    });
    return fc.assert(property, RUN_OPTIONS);
  }

  test('the preview has the exact total', () =>
    checkProperty((report, expectedM3) => {
      expect(createReportPreview(report).volumeM3).toBe(expectedM3);
    }));

  test('the bars add up to the total', () =>
    checkProperty((report, expectedM3) => {
      const { bars } = createReportPreview(report);
      expect(sumThousandths(bars.map(({ volumeM3 }) => volumeM3)) / 1000).toBe(expectedM3);
    }));

  test("the workbook's rows add up to its exact total", () =>
    checkProperty(async (report, expectedM3) => {
      const cells = getColumnCells(
        await readSheet(await renderWorkbook(report, async () => {})),
        'Solid (m³)',
      );
      expect(cells.pop()).toBe(expectedM3);
      expect(sumThousandths(cells) / 1000).toBe(expectedM3);
    }));

  test('the PDF has the exact total', () =>
    checkProperty((report, expectedM3) => {
      const [, totalText] = /<tr class="total">.*?([\d,.]+)<\/td><\/tr>/.exec(
        renderReportHtml(report),
      );
      expect(totalText.replaceAll(',', '')).toBe(expectedM3.toFixed(3));
    }));
});

test('logs are left out of the ster total', () => {
  const stacks = [
    buildStack({ volumeSter: 3 }),
    buildStack({ productType: 'log', volumeSter: null }),
  ];

  const report = createReport('volumeSummary', NO_REPORT_FILTER, createReportSource({ stacks }), 0);

  expect(createReportPreview(report).volumeSter).toBe(3);
});
