import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';

import { createDemoRecords } from '@dev/demo/records/createDemoRecords';
import { resolveProjectPath } from '@dev/launcher/projectPaths';

import { findText, openApp, reopenApp } from './support/app';
import { chooseLayerFile, jumpTo, openMapTab, pressMap, waitForRenderedCount } from './support/map';
import { createTestTeam } from './support/testTeams';
import { pressButton } from './support/userActions';

const INSIDE_113 = { lat: 40.603, lng: 31.617 };
const STACK_POSITION = { lat: 40.605, lng: 31.605, accuracyM: 4 };

async function importHarvestPlan(page) {
  const kml = await readFile(resolveProjectPath('src/screens/map/fixtures/harvest-plan.kml'));
  const buffer = await new JSZip().file('doc.kml', kml).generateAsync({ type: 'nodebuffer' });
  await pressButton(page, 'Layers');
  await chooseLayerFile(page, { name: 'Harvest plan.kmz', mimeType: 'application/zip', buffer });
  await pressButton(page, 'Done');
}

/** Opens the map of a team that has the demo stack A-12 at `STACK_POSITION`, and no other. */
async function openMapWithStack(device = {}) {
  const { owner } = await createTestTeam((context) => {
    const { compartments, stacks } = createDemoRecords(context);
    const stack = stacks.find(({ number }) => number === 'A-12');
    return { compartments, stacks: [{ ...stack, position: STACK_POSITION }] };
  });
  const page = await openApp({ account: owner, device });
  await findText(page, 'A-12').waitFor();
  await openMapTab(page);
  return page;
}

test('acceptance check 6: an imported KMZ draws, toggles, and survives an offline restart', async () => {
  const page = await openApp({ account: (await createTestTeam()).owner });
  await openMapTab(page);
  await importHarvestPlan(page);
  await waitForRenderedCount(page, '-polygon', 2);

  await pressButton(page, 'Layers');
  const toggle = page.getByRole('switch', { name: 'Show Harvest plan' });
  await toggle.click();
  await waitForRenderedCount(page, '-polygon', 0);
  await toggle.click();
  await waitForRenderedCount(page, '-polygon', 2);

  await page.context().setOffline(true);
  await reopenApp(page);
  await openMapTab(page);
  await waitForRenderedCount(page, '-polygon', 2);
  await waitForRenderedCount(page, '-labels', 4);
});

test('acceptance check 12: with location refused, stacks draw and the GPS button says why', async () => {
  const page = await openMapWithStack({ locationAccess: 'denied' });

  await pressButton(page, 'Show my position');

  await findText(page, 'Location permission needed').waitFor();
  await waitForRenderedCount(page, 'stack-markers', 1);
  await waitForRenderedCount(page, 'user-dot', 0);
});

test('a tap opens the polygon under it, or the stack that lies on the polygon', async () => {
  const page = await openMapWithStack();
  await importHarvestPlan(page);

  await pressMap(page, INSIDE_113);
  await findText(page, 'Ğış Δάσος Лес').waitFor();
  await waitForRenderedCount(page, 'selection-fill', 1);

  await pressMap(page, STACK_POSITION);
  await page.getByRole('heading', { name: 'A-12' }).waitFor();
});

test('a long press starts a field point at that position', async () => {
  const page = await openMapWithStack();
  await jumpTo(page, INSIDE_113, 18);

  await pressMap(page, INSIDE_113, 1500);

  await findText(page, /40\.60300, 31\.61700/).waitFor();
});
