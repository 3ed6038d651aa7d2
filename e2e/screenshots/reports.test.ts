import { EXPORT_LIMITS } from '@/reports/exportLimits';
import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';
import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import { pressButton } from '../support/userActions';

async function openReports(account) {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: /Reports/ }).click();
  return page;
}

/** Returns full shipments with more lines in all than a PDF holds. */
function createLongShipments(context) {
  const { compartments, shipments } = createDemoRecords(context);
  const lineCount = Math.ceil((EXPORT_LIMITS.maxPdfRowCount + 1) / 7);
  const createLines = ({ lines }, shipmentIndex) =>
    Array.from({ length: lineCount }, (_, index) => ({
      ...lines[0],
      stackId: `${shipmentIndex}-${index}`,
    }));
  const longShipments = Array.from({ length: 7 }, (_, index) => {
    const shipment = shipments[index % shipments.length];
    const destination = `${shipment.destination}, unloading yard and weighbridge ${index + 1}`;
    return {
      ...shipment,
      id: `0${index}${shipment.id.slice(2)}`,
      destination,
      lines: createLines(shipment, index),
    };
  });
  return { compartments, shipments: longShipments };
}

test('reports and filters', async () => {
  const page = await openReports(DEMO_ACCOUNTS.owner);
  await findText(page, 'Volume by product').waitFor();
  await captureScreenshot(page, 'reports-stack-list');
  await page.getByRole('radio', { name: 'Summary' }).click();
  await captureScreenshot(page, 'reports-summary');
  await page.getByRole('radio', { name: 'Shipments' }).click();
  await captureScreenshot(page, 'reports-shipments');

  await pressButton(page, /^Period/);
  await captureScreenshot(page, 'reports-periods');
  await pressButton(page, 'Custom dates');
  await captureScreenshot(page, 'reports-custom-dates');
  await pressButton(page, /^To:/);
  await page.getByLabel('Date picker').fill('2020-01-31');
  await pressButton(page, 'Done');
  await findText(page, 'Clear filters').waitFor();
  await captureScreenshot(page, 'reports-no-match');
});

test('progress and failure', async () => {
  const page = await openReports(DEMO_ACCOUNTS.owner);
  await findText(page, 'Volume by product').waitFor();
  await page.evaluate(() => {
    window.preview.services.printing.sharePdf = () =>
      new Promise((_, reject) => {
        window.failPrinting = () => reject(new Error('There is not enough free space.'));
      });
  });
  await pressButton(page, 'Share PDF');
  await findText(page, 'Printing the pages…').waitFor();
  await captureScreenshot(page, 'reports-progress');
  await page.evaluate(() => window.failPrinting());
  await findText(page, 'The export failed').waitFor();
  await captureScreenshot(page, 'reports-failure');
});

test('empty and oversized reports', async () => {
  const page = await openReports((await createTestTeam(createLongShipments)).owner);
  await findText(page, 'Nothing to export').waitFor();
  await captureScreenshot(page, 'reports-empty');
  await page.getByRole('radio', { name: 'Shipments' }).click();
  await findText(page, 'Volume by destination').waitFor();
  await captureScreenshot(page, 'reports-large');
  await pressButton(page, 'Share PDF');
  await findText(page, 'Too long for a PDF').waitFor();
  await captureScreenshot(page, 'reports-pdf-limit');
});
