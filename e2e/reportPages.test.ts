import { createReport } from '@/reports/createReport';
import { renderReportHtml } from '@/reports/pdf/renderReportHtml';
import { buildStack } from '@dev/testing/recordBuilders';
import { createReportSource, NO_REPORT_FILTER } from '@dev/testing/reportFixtures';

import { createPhonePage } from './support/browser';

test.each([
  ['short', 'Oak'],
  ['wrapping', 'Doğu Karadeniz göknarı (Abies nordmanniana)'],
  ['unbroken', 'W'.repeat(100)],
  ['upper-case', 'GOOD OLD OAK WOOD '.repeat(5)],
  ['Cyrillic', 'Шелушащаяся жёлтая берёза'],
])('Chromium prints one page for each section, with %s names', async (_kind, species) => {
  const stacks = Array.from({ length: 150 }, (_, index) =>
    buildStack({ number: `A-${index}`, species }),
  );
  const html = renderReportHtml(
    createReport('stackList', NO_REPORT_FILTER, createReportSource({ stacks }), 0),
  );
  const page = await createPhonePage();
  await page.setContent(html);

  const pdf = await page.pdf({ preferCSSPageSize: true });

  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  expect(pageCount).toBe(await page.locator('section').count());
});
