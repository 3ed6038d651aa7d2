import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import { pressButton } from '../support/userActions';

async function openShipments(createRecords) {
  const { owner } = await createTestTeam(createRecords);
  const page = await openApp({ account: owner });
  await page.getByRole('tab', { name: /Shipments/ }).click();
  return page;
}

/** The owner's latest shipment gets long names, and a stack that the member shipped before. */
function createConflictingRecords(context) {
  const records = createDemoRecords(context);
  const [memberShipment, ownerShipment] = records.shipments.slice(-2);
  ownerShipment.plate = '14 DEK 9071 / 14 TR 2204';
  ownerShipment.destination = 'Western Black Sea integrated board works, Gebze factory, gate 3';
  ownerShipment.lines.push({ ...memberShipment.lines[0], addedAt: context.now });
  return records;
}

test('list and details', async () => {
  const page = await openShipments(createDemoRecords);
  await findText(page, 'Gerede sawmill').waitFor();
  await captureScreenshot(page, 'shipments-list');

  await page
    .getByRole('button', { name: /^14 DE 907/ })
    .first()
    .click();
  await findText(page, 'Share load list').waitFor();
  await captureScreenshot(page, 'shipments-detail');
  await pressButton(page, 'Delete');
  await captureScreenshot(page, 'shipments-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^81 BC 340/);
  await findText(page, /only they can edit/).waitFor();
  await captureScreenshot(page, 'shipments-detail-read-only');
  await pressButton(page, 'Back');

  await page.getByLabel('Search plate, destination or stack').fill('Ankara');
  await findText(page, 'No shipment matches').waitFor();
  await captureScreenshot(page, 'shipments-no-match');
});

test('editor', async () => {
  const page = await openShipments(createDemoRecords);
  await findText(page, 'Gerede sawmill').waitFor();
  await pressButton(page, 'New shipment');
  await captureScreenshot(page, 'shipments-editor-new');
  await pressButton(page, 'Save');
  await findText(page, 'Enter the plate').waitFor();
  await captureScreenshot(page, 'shipments-editor-errors');

  await pressButton(page, 'Use 81 BC 340');
  await pressButton(page, 'Use Gerede sawmill');
  await pressButton(page, 'Choose stacks');
  await page.getByRole('checkbox', { name: /Stack A-2,/ }).click();
  await page.getByRole('checkbox', { name: /Stack A-5,/ }).click();
  await captureScreenshot(page, 'shipments-picker');
  await page.getByRole('dialog').getByLabel('Search stack number').fill('A-1');
  await findText(page, /Already on/).waitFor();
  await captureScreenshot(page, 'shipments-picker-search');
  await pressButton(page, 'Done');
  await captureScreenshot(page, 'shipments-editor');
});

test('adding a stack from its page', async () => {
  const page = await openShipments(createDemoRecords);
  await page.getByRole('tab', { name: /Stacks/ }).click();
  await page.getByLabel('Search stack number').fill('A-12');
  await pressButton(page, /^Stack A-12/);
  await pressButton(page, 'Add to shipment');
  await findText(page, 'Your shipments').waitFor();
  await captureScreenshot(page, 'shipments-add-stack');
});

test('conflict with long names', async () => {
  const page = await openShipments(createConflictingRecords);
  await findText(page, 'Conflict').waitFor();
  await captureScreenshot(page, 'shipments-list-conflict');
  await pressButton(page, /^14 DEK/);
  await findText(page, '1 stack shipped twice').waitFor();
  await captureScreenshot(page, 'shipments-detail-conflict');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 400);
  await captureScreenshot(page, 'shipments-detail-conflict-line');
});

test('empty team', async () => {
  const page = await openShipments();
  await findText(page, 'No shipments yet').waitFor();
  await captureScreenshot(page, 'shipments-empty');
  await pressButton(page, 'New shipment');
  await pressButton(page, 'Choose stacks');
  await findText(page, 'No stacks in stock').waitFor();
  await captureScreenshot(page, 'shipments-picker-empty');
});
