import fc from 'fast-check';

import { buildCompartment, buildShipment, buildStack } from '@dev/testing/recordBuilders';
import { createReportSource, NO_REPORT_FILTER } from '@dev/testing/reportFixtures';

import { createLoadList, createReport } from '../createReport';
import { renderReportHtml } from './renderReportHtml';

const MARKUP = '<img src="https://example.com/a.png">';

function renderReport(type, records) {
  return renderReportHtml(createReport(type, NO_REPORT_FILTER, createReportSource(records), 0));
}

/** Returns the pages of a stack list with a compartment for each of `stackCounts`. */
function renderPages(stackCounts, fields = {}) {
  const compartments = stackCounts.map((_, index) => buildCompartment({ code: String(index) }));
  const stacks = compartments.flatMap(({ id, code }, compartmentIndex) =>
    Array.from({ length: stackCounts[compartmentIndex] }, (_, index) =>
      buildStack({ ...fields, compartmentId: id, number: `S${code}-${index}` }),
    ),
  );
  return renderReport('stackList', { stacks, compartments }).match(/<section>.*?<\/section>/gs);
}

test.each(['stackList', 'volumeSummary', 'shipments'])('%s escapes every user text', (type) => {
  const compartment = buildCompartment({ code: MARKUP });
  const stack = buildStack({
    number: MARKUP,
    species: MARKUP,
    materialType: MARKUP,
    qualityClass: MARKUP,
    compartmentId: compartment.id,
  });
  const shipments = [buildShipment([stack], { plate: MARKUP, destination: MARKUP })];

  const html = renderReport(type, {
    stacks: [stack],
    shipments,
    compartments: [compartment],
    teamName: MARKUP,
  });

  expect(html).toContain('&lt;img');
  expect(html).not.toContain('<img');
});

test('the document may load nothing from the network', () => {
  expect(renderReport('stackList', { stacks: [buildStack()] })).toContain("default-src 'none'");
});

test('every page has the column headings and its number', () => {
  const pages = renderPages([100]);

  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page).toContain('<thead>');
    expect(page).toContain(`Page ${index + 1} of 3`);
  });
});

test('a group that continues on the next page repeats its title', () => {
  expect(renderPages([60])[1]).toContain('Compartment 0 (continued)');
});

test('rows that wrap take more pages', () => {
  expect(renderPages([100], { species: 'Caucasian fir '.repeat(5) }).length).toBeGreaterThan(6);
});

test('each group has a subtotal', () => {
  const [page] = renderPages([2, 3], { volumeM3: 1.001 });

  expect(page).toMatch(
    /Subtotal · 2 stacks.*2\.002.*Subtotal · 3 stacks.*3\.003.*Total · 5 stacks.*5\.005/,
  );
});

describe('for any group sizes', () => {
  const stackCountsArbitrary = fc.array(fc.integer({ min: 1, max: 45 }), {
    minLength: 1,
    maxLength: 6,
  });
  const RUN_OPTIONS = { seed: 1, numRuns: 40 };

  test('every row is printed once', () => {
    const property = fc.property(stackCountsArbitrary, (stackCounts) => {
      const numbers = renderPages(stackCounts)
        .join('')
        .match(/>S\d+-\d+</g);
      const stackCount = stackCounts.reduce((total, count) => total + count);
      expect([numbers.length, new Set(numbers).size]).toEqual([stackCount, stackCount]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('no page ends with a group title or starts with a total', () => {
    const property = fc.property(stackCountsArbitrary, (stackCounts) => {
      for (const page of renderPages(stackCounts)) {
        const rowTags = page.split('<tbody>')[1].match(/<tr[^>]*>/g);
        expect(rowTags.slice(0, 2)).toEqual(['<tr class="group">', '<tr>']);
        expect(rowTags.at(-1)).not.toBe('<tr class="group">');
      }
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

test('a load list has the vehicle, the destination and signature lines', () => {
  const shipment = buildShipment([buildStack()], {
    plate: '14 DE 907',
    destination: 'Işıklar mill',
  });

  const html = renderReportHtml(
    createLoadList(shipment, createReportSource({ shipments: [shipment] }), 0),
  );

  expect(html).toMatch(/14 DE 907.*Işıklar mill.*Driver: name and signature/s);
});
