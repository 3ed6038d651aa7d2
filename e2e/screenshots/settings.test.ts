import { getBucketKey, getCheckpointKey } from '@/store/recordStore/storageKeys';
import { EMULATOR_PORTS } from '@dev/backend/emulatorConfig';
import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';
import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp, reopenApp } from '../support/app';
import { captureScreenshot, PHONE_VIEWPORTS } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import { enterText, pressButton } from '../support/userActions';

const LONG_TEAM_NAME = 'Kızılcahamam Regional Forest Enterprise, Northern District';

async function openSettings(page) {
  await page.getByLabel('Sync status: Up to date').first().waitFor();
  await pressButton(page, 'Settings');
}

async function captureMenuRow(page, rowTitle, imageName) {
  await pressButton(page, new RegExp(`^${rowTitle},`));
  await captureScreenshot(page, imageName);
}

async function addCompartment(page, code) {
  await pressButton(page, 'Add compartment');
  await enterText(page, 'Code', code);
  await pressButton(page, 'Save');
  await page.getByLabel(`Compartment ${code}`, { exact: true }).waitFor();
}

test("the owner's settings", async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.owner });
  await openSettings(page);
  await captureScreenshot(page, 'settings');
  await page.setViewportSize(PHONE_VIEWPORTS.small);
  await findText(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-account');

  await captureMenuRow(page, 'Sync status', 'settings-sync');
  await pressButton(page, 'Back');
  await captureMenuRow(page, 'Members', 'settings-members');
  await pressButton(page, 'Remove Demo Member');
  await captureScreenshot(page, 'settings-members-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await captureMenuRow(page, 'Compartments', 'settings-compartments');
  await pressButton(page, 'Compartment 112');
  await captureScreenshot(page, 'settings-compartment-editor');
  await pressButton(page, 'Close');
  await enterText(page, 'Search code or name', '900');
  await captureScreenshot(page, 'settings-compartments-no-match');
  await pressButton(page, 'Back');

  await captureMenuRow(page, 'Conversion factors', 'settings-factors');
  await enterText(page, 'Firewood', '65');
  await pressButton(page, 'Save');
  await findText(page, 'At most 1').waitFor();
  await captureScreenshot(page, 'settings-factors-invalid');
});

test("a member's read-only settings", async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.member });
  await openSettings(page);
  await captureMenuRow(page, 'Conversion factors', 'settings-factors-read-only');
  await pressButton(page, 'Back');
  await captureMenuRow(page, 'Members', 'settings-members-read-only');
  await pressButton(page, 'Back');
  await pressButton(page, /^Compartments,/);
  await pressButton(page, 'Compartment 112');
  await findText(page, /only they can edit it/).waitFor();
  await captureScreenshot(page, 'settings-compartment-read-only');
});

test('unsynced records', async () => {
  const { owner } = await createTestTeam(undefined, LONG_TEAM_NAME);
  const page = await openApp({ account: owner, teamName: LONG_TEAM_NAME });
  await openSettings(page);
  await page.context().setOffline(true);
  await captureMenuRow(page, 'Members', 'settings-members-offline');
  await pressButton(page, 'Back');
  await captureMenuRow(page, 'Compartments', 'settings-compartments-empty');
  await addCompartment(page, '140');
  await addCompartment(page, '141 lower slope, beside the old sawmill');
  await captureScreenshot(page, 'settings-compartments-pending');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await findText(page, 'Sign out anyway').waitFor();
  await captureScreenshot(page, 'settings-sign-out-unsynced');
  await pressButton(page, 'Cancel');
  await captureMenuRow(page, 'Sync status', 'settings-sync-offline');

  await page.evaluate(() => {
    const { clock, remoteRecords } = window.preview.services;
    const { startTimer } = clock;
    clock.startTimer = (callback, delayMs) => startTimer(callback, delayMs / 100);
    remoteRecords.pushRecord = () => Promise.reject(new Error('The server refused this change.'));
  });
  await page.context().setOffline(false);
  await findText(page, 'Some changes were not accepted').waitFor();
  await captureScreenshot(page, 'settings-sync-error');
});

test('a damaged phone, its restore, and removal from the team', async () => {
  const { member, team } = await createTestTeam(createDemoRecords);
  const page = await openApp({ account: member });
  await page.getByLabel('Sync status: Up to date').first().waitFor();
  const scope = { userId: member.id, teamId: team.id };
  const damagedEntries = [
    [getBucketKey({ ...scope, collection: 'stacks', bucketName: '00' }), '[{"id'],
    [getCheckpointKey(scope), ''],
  ];
  await page.evaluate(
    (entries) => window.preview.services.storage.multiSet(entries),
    damagedEntries,
  );
  const heldRoutes = [];
  await page.route(new RegExp(`:${EMULATOR_PORTS.firestore}/.*runQuery`), (route) =>
    route.request().postData()?.includes('"shipments"') ? heldRoutes.push(route) : route.fallback(),
  );
  await reopenApp(page);
  await findText(page, /^[1-9]\d+ of \d+ records$/).waitFor();
  await captureScreenshot(page, 'settings-notice-damaged');
  await pressButton(page, 'Dismiss');
  await captureScreenshot(page, 'settings-notice-restoring');

  await page.evaluate(() => {
    window.preview.services.teamApi.getTeam = () => Promise.resolve(null);
  });
  await pressButton(page, 'Sync status: Restoring');
  await captureScreenshot(page, 'settings-sync-restoring');
  await Promise.all(heldRoutes.map((route) => route.fallback()));
  await pressButton(page, 'Sync now');
  await findText(page, 'You were removed from this team').waitFor();
  await captureScreenshot(page, 'settings-sync-removed');
  await pressButton(page, 'Back');
  await captureScreenshot(page, 'settings-notice-removed');
});
