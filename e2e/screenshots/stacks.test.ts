import { DEMO_ACCOUNTS, DEMO_TEAM_NAME } from '@dev/demo/demoAccounts';
import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp, reopenApp } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import {
  enterText,
  findStackRow,
  pressButton,
  saveFirewoodStack,
  startStack,
} from '../support/userActions';

async function openStack(page, number) {
  await enterText(page, 'Search stack number', number);
  await findStackRow(page, number).click();
}

test('stack list and detail', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.owner });
  await findText(page, 'Synced').waitFor();
  await captureScreenshot(page, 'stacks-list');
  await pressButton(page, /^Product: /);
  await captureScreenshot(page, 'stacks-filter');
  await pressButton(page, 'Close');
  await enterText(page, 'Search stack number', 'Z-9');
  await captureScreenshot(page, 'stacks-no-match');
  await pressButton(page, 'Show all stacks');
  await openStack(page, 'A-12');
  await captureScreenshot(page, 'stacks-detail');
  await pressButton(page, 'Delete stack');
  await captureScreenshot(page, 'stacks-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openStack(page, 'A-9');
  await findText(page, /log pieces$/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'stacks-detail-logs');
  await pressButton(page, 'Back');
  await openStack(page, 'A-2');
  await captureScreenshot(page, 'stacks-detail-read-only');
});

test('stack editor', async () => {
  const { owner } = await createTestTeam(createDemoRecords);
  const page = await openApp({ account: owner, hasDemoLayers: true });
  await findText(page, 'Synced').waitFor();
  await startStack(page, 'A-15', '112');
  await pressButton(page, /^Capture position/);
  await enterText(page, 'Length', '2');
  await enterText(page, 'Width', '1');
  await enterText(page, 'Height', '1.5');
  await findText(page, 'Stack number').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'stacks-editor');
  await pressButton(page, /^Species: /);
  await captureScreenshot(page, 'stacks-editor-species');
  await pressButton(page, 'Black pine');
  await captureScreenshot(page, 'stacks-editor-description');
  await enterText(page, 'Stack number', 'A-12');
  await enterText(page, 'Length', '12.35');
  await enterText(page, 'Height', '18.5');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'stacks-editor-errors');
  await enterText(page, 'Stack number', 'A-15');
  await pressButton(page, 'Logs');
  await enterText(page, 'Length', '4');
  for (const diameterCm of ['30', '34', '28', '41', '36', '32', '29']) {
    await enterText(page, 'Mid-diameter', diameterCm);
    await page.keyboard.press('Enter');
  }
  await pressButton(page, /^Edit piece 6,/);
  await captureScreenshot(page, 'stacks-editor-piece');
  await pressButton(page, 'Close');
  await captureScreenshot(page, 'stacks-editor-logs');
  await reopenApp(page);
  await findText(page, 'You have an unfinished stack.').waitFor();
  await captureScreenshot(page, 'stacks-unfinished');
});

test('an empty team with a long name, offline', async () => {
  const teamName = 'Western Black Sea Regional Directorate of Forestry';
  const { owner } = await createTestTeam(undefined, teamName);
  const page = await openApp({ account: owner, teamName });
  await findText(page, /^No stacks yet/).waitFor();
  await captureScreenshot(page, 'stacks-empty');
  await page.context().setOffline(true);
  await saveFirewoodStack(page, 'ALADAĞ-2027/NORTH-LANDING-0001');
  await findText(page, /^Saved stack/).waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'stacks-offline');
});

test('the first download of a team', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.member, teamName: null });
  await page.evaluate(() => {
    window.preview.services.remoteRecords.pullRecords = () => new Promise(() => {});
  });
  await findText(page, DEMO_TEAM_NAME).click();
  await findText(page, 'Downloading your team’s stacks…').waitFor();
  await captureScreenshot(page, 'stacks-loading');
});
