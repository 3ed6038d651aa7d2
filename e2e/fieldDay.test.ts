import readXlsxFile from 'read-excel-file/node';

import { createDemoKmz, DEMO_LAYERS } from '@dev/demo/layers/demoLayers';

import { findText, openApp } from './support/app';
import { chooseLayerFile, openMapTab } from './support/map';
import { createTestTeam } from './support/testTeams';
import { enterText, pressButton } from './support/userActions';

const FIREWOOD_STACK_COUNT = 28;
const LOG_STACK_COUNT = 2;
const LOGS_PER_STACK = 60;
const TREE_COUNT = 400;
const TAPS_PER_BURST = 25;
/** 28 × 1.950 m³ of firewood, and 120 logs of 0.283 m³. */
const EXPECTED_TOTAL_M3 = 88.56;
const TEST_TIMEOUT_MS = 600_000;

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

async function importCompartments(page) {
  const buffer = Buffer.from(
    await createDemoKmz(DEMO_LAYERS.find(({ name }) => name === 'Compartments')),
  );
  await openMapTab(page);
  await pressButton(page, 'Layers');
  await chooseLayerFile(page, { name: 'District.kmz', mimeType: 'application/zip', buffer });
  await pressButton(page, 'Done');
}

/** Fills the focused field with each value, and leaves it to the Enter key to move the focus. */
async function typeValues(page, values) {
  for (const value of values) {
    await page.locator(':focus').fill(value);
    await page.keyboard.press('Enter');
  }
}

async function saveAndWaitForNext(page, stackIndex) {
  await pressButton(page, 'Save and next');
  await findText(page, `Saved stack A-${stackIndex}`).waitFor();
}

async function recordStacks(page) {
  await openTab(page, 'Stacks');
  await pressButton(page, 'New stack');
  await enterText(page, 'Stack number', 'A-1');
  await pressButton(page, /^Capture position/);
  await page.getByLabel('Compartment: 112').waitFor();
  for (let index = 1; index <= FIREWOOD_STACK_COUNT; index++) {
    await page.getByRole('textbox', { name: 'Length' }).focus();
    await typeValues(page, ['2', '1', '1,5']);
    await saveAndWaitForNext(page, index);
  }
  await pressButton(page, 'Logs');
  for (let index = 1; index <= LOG_STACK_COUNT; index++) {
    await page.getByRole('textbox', { name: 'Length' }).focus();
    await typeValues(page, ['4', ...Array(LOGS_PER_STACK).fill('30')]);
    await saveAndWaitForNext(page, FIREWOOD_STACK_COUNT + index);
  }
  await pressButton(page, 'Back');
}

async function tallyTrees(page) {
  await openTab(page, 'Tally');
  await pressButton(page, 'New tally');
  await pressButton(page, /^Compartment: /);
  await pressButton(page, '112');
  await pressButton(page, 'Start counting');
  await pressButton(page, 'Choose a species');
  await pressButton(page, 'Fir');
  for (let count = TAPS_PER_BURST; count <= TREE_COUNT; count += TAPS_PER_BURST) {
    await page.getByLabel('Add Fir 24 cm').click({ clickCount: TAPS_PER_BURST });
    await page.getByLabel(`Fir, ${count} trees`).waitFor();
  }
  await pressButton(page, 'Back');
}

async function loadTruck(page) {
  await openTab(page, 'Shipments');
  await pressButton(page, 'New shipment');
  await enterText(page, 'Vehicle plate', '14 AB 123');
  await enterText(page, 'Destination', 'Sawmill');
  await pressButton(page, 'Choose stacks');
  await pressButton(page, /All 30/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await findText(page, '30 stacks on this load').waitFor();
}

test(
  "a whole day's offline work reaches a teammate's monthly export",
  async () => {
    const { owner, member } = await createTestTeam();
    const fieldPage = await openApp({ account: member });
    await fieldPage.context().setOffline(true);
    await importCompartments(fieldPage);
    await recordStacks(fieldPage);
    await tallyTrees(fieldPage);
    await loadTruck(fieldPage);
    await fieldPage.context().setOffline(false);
    await pressButton(fieldPage, 'Back');
    await findText(fieldPage, 'Up to date').waitFor();

    const officePage = await openApp({ account: owner });
    await openTab(officePage, 'Tally');
    await officePage.getByLabel(`Compartment 112, ${TREE_COUNT} trees`).waitFor();
    await openTab(officePage, 'Reports');
    await officePage.getByRole('radio', { name: 'Shipments' }).click();
    await pressButton(officePage, /^Period/);
    await pressButton(officePage, 'This month');
    await findText(officePage, '30 rows').waitFor();
    const download = officePage.waitForEvent('download');
    await pressButton(officePage, 'Share Excel');

    const rows = await readXlsxFile(await (await download).path());
    expect(rows.at(-1)).toContain(EXPECTED_TOTAL_M3);
  },
  TEST_TIMEOUT_MS,
);
