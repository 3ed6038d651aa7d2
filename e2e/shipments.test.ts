import readXlsxFile from 'read-excel-file/node';

import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp } from './support/app';
import { createTestTeam } from './support/testTeams';
import { pressButton } from './support/userActions';

function createRecordsWithoutShipments(context) {
  return { ...createDemoRecords(context), shipments: [] };
}

async function shipTeammateStack(page) {
  await page.getByRole('tab', { name: /Shipments/ }).click();
  await pressButton(page, 'New shipment');
  await page.getByLabel('Vehicle plate').fill('06 ABC 123');
  await page.getByLabel('Destination', { exact: true }).fill('Işıklar mill');
  await pressButton(page, 'Choose stacks');
  await page.getByRole('checkbox', { name: /Stack A-4,/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await findText(page, '1 stack on this load').waitFor();
}

test("a member ships the owner's stack, and the owner exports it offline", async () => {
  const { owner, member } = await createTestTeam(createRecordsWithoutShipments);
  const memberPage = await openApp({ account: member });
  await shipTeammateStack(memberPage);
  await findText(memberPage, 'Synced').waitFor();

  const page = await openApp({ account: owner });
  await page.getByRole('tab', { name: /Reports/ }).click();
  await page.getByRole('radio', { name: 'Shipments' }).click();
  await findText(page, '1 row').waitFor();
  await page.context().setOffline(true);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share Excel');

  const rows = await readXlsxFile(await (await download).path());
  expect(rows).toContainEqual(expect.arrayContaining(['06 ABC 123', 'Işıklar mill', 'A-4']));
});

test('the load list is handed to the print dialog', async () => {
  const { member } = await createTestTeam(createRecordsWithoutShipments);
  const page = await openApp({ account: member });
  await shipTeammateStack(page);

  await pressButton(page, 'Share load list');

  const printedText = await page.frameLocator('#print-frame').locator('section').textContent();
  expect(printedText).toMatch(/Load list.*06 ABC 123.*A-4/s);
});
