import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';
import { DEMO_USER_POSITION } from '@dev/demo/district/userPosition';
import { createDemoRecords } from '@dev/demo/records/createDemoRecords';
import { resolveProjectPath } from '@dev/launcher/projectPaths';

import { findText, openApp } from '../support/app';
import { chooseLayerFile, jumpTo, openMapTab, pressMap, waitForIdleMap } from '../support/map';
import { captureScreenshot } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import { pressButton } from '../support/userActions';

const PLAN_PATH = resolveProjectPath('src/screens/map/fixtures/harvest-plan.kml');

function getImporterFixture(name) {
  return resolveProjectPath('src/layers/fixtures', name);
}

async function captureMap(page, name) {
  await waitForIdleMap(page);
  await captureScreenshot(page, name);
}

test('map and panels', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.owner });
  await openMapTab(page);
  await findText(page, /You are in/).waitFor();
  await captureMap(page, 'map-overview');
  await jumpTo(page, DEMO_USER_POSITION, 15);
  await captureMap(page, 'map-close');
  await pressButton(page, /You are in/);
  await findText(page, 'Perimeter').waitFor();
  await captureMap(page, 'map-feature');
  await pressButton(page, 'Layers');
  await captureMap(page, 'map-layers');
  await pressButton(page, 'Settings of Compartments');
  await captureMap(page, 'map-layer-settings');
  await pressButton(page, /^Folders/);
  await captureMap(page, 'map-layer-folders');
  await pressButton(page, 'Back');
  await pressButton(page, 'Features');
  await findText(page, /\d+ features/).waitFor();
  await captureScreenshot(page, 'map-feature-list');
});

test('overlapping markers', async () => {
  const landing = { ...DEMO_USER_POSITION, lat: DEMO_USER_POSITION.lat + 0.0008 };
  const { owner } = await createTestTeam((context) => {
    const { compartments, stacks } = createDemoRecords(context);
    const moveToLanding = (stack, index) => (index < 3 ? { ...stack, position: landing } : stack);
    return { compartments, stacks: stacks.map(moveToLanding) };
  });
  const page = await openApp({ account: owner, hasDemoLayers: true });
  await findText(page, /^[A-F]-\d+$/).waitFor();
  await openMapTab(page);
  await jumpTo(page, landing, 15.2);
  await pressMap(page, landing);
  await findText(page, '3 at this spot').waitFor();
  await captureMap(page, 'map-overlapping-markers');
});

test('layer dialogs', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.owner });
  await openMapTab(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Layers');
  await pressButton(page, 'Satellite');
  await captureMap(page, 'map-layers-offline');
  await pressButton(page, 'Terrain');
  await pressButton(page, 'Settings of Compartments');
  await pressButton(page, 'Rename');
  await captureScreenshot(page, 'map-layer-rename');
  await pressButton(page, 'Save');
  await pressButton(page, /^Labels/);
  await captureScreenshot(page, 'map-layer-labels');
  await pressButton(page, 'No labels');
  await pressButton(page, 'Remove layer');
  await captureScreenshot(page, 'map-layer-remove');
});

test('import states', async () => {
  const { owner } = await createTestTeam();
  const page = await openApp({ account: owner, device: { locationAccess: 'denied' } });
  await openMapTab(page);
  await captureMap(page, 'map-location-refused');
  await pressButton(page, 'Layers');
  await captureMap(page, 'map-layers-empty');
  await chooseLayerFile(page, getImporterFixture('projected_coordinates.kml'));
  await findText(page, 'Not imported').waitFor();
  await captureMap(page, 'map-import-rejected');
  await chooseLayerFile(page, PLAN_PATH, 'Choose another file');
  await findText(page, 'Layer imported').waitFor();
  await captureMap(page, 'map-import-summary');
  await pressButton(page, 'Layers');
  await chooseLayerFile(page, PLAN_PATH);
  await findText(page, 'Keep both').waitFor();
  await captureMap(page, 'map-import-name-conflict');
  await pressButton(page, 'Close');

  // A file whose content never arrives holds the import at its start.
  await page.evaluate(() => {
    window.preview.services.filePicker.pickFile = () =>
      Promise.resolve({
        name: 'district-plan.kmz',
        size: 1_000_000,
        openReader: () => new Promise(() => {}),
      });
  });
  await pressButton(page, 'Import layer');
  await captureMap(page, 'map-import-progress');
});
