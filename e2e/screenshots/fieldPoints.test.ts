import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';
import { createDemoFieldPoints } from '@dev/demo/records/demoFieldPoints';

import { findText, openApp, simulateDevice } from '../support/app';
import { jumpTo, openMapTab, pressMap } from '../support/map';
import { choosePhoto } from '../support/photos';
import { captureScreenshot } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import { enterText, pressButton } from '../support/userActions';

const LONG_LABEL = 'Washed-out bridge on the upper Kızılcaören forest road';
const LONG_PRESS_MS = 900;

test('new field point', async () => {
  const { owner } = await createTestTeam();
  const page = await openApp({ account: owner, hasDemoLayers: true });
  await openMapTab(page);
  await findText(page, /You are in/).waitFor();
  await pressButton(page, 'Add a field point here');
  await captureScreenshot(page, 'field-point-new');
  await pressButton(page, 'Save');
  await findText(page, 'Enter a label').waitFor();
  await captureScreenshot(page, 'field-point-invalid');

  await page.context().setOffline(true);
  await enterText(page, 'Label', LONG_LABEL);
  await enterText(page, 'Note', 'No trucks until the deck is replaced.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add photo');
  await choosePhoto(page);
  await page.getByText('Photo added').waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'field-point-detail');
  await page.getByRole('button', { name: 'Delete field point' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'field-point-detail-end');
  await pressButton(page, 'Delete field point');
  await captureScreenshot(page, 'field-point-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScreenshot(page, 'field-point-edit');
});

test('teammate’s field point', async () => {
  const points = createDemoFieldPoints({ now: Date.now() });
  const { position } = points.find(({ label }) => label === 'Windthrow');
  const page = await openApp({ account: DEMO_ACCOUNTS.member });
  await openMapTab(page);
  await jumpTo(page, position, 16);
  await pressMap(page, position);
  await findText(page, /only they can edit it/).waitFor();
  await captureScreenshot(page, 'field-point-read-only');

  await pressButton(page, 'Back');
  await simulateDevice(page, { locationAccess: 'denied' });
  await pressMap(page, { ...position, lat: position.lat + 0.001 }, LONG_PRESS_MS);
  await pressButton(page, /^Capture position again/);
  await findText(page, 'Location permission needed').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'field-point-location-refused');
});
