import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';
import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { speakTranscript } from '../support/speech';
import { createTestTeam } from '../support/testTeams';
import { enterText, pressButton } from '../support/userActions';

const LONG_SPECIES = 'Caucasian fir (Abies nordmanniana subspecies equi-trojani)';

async function openTallyTab(account) {
  const page = await openApp({ account });
  await page.addStyleTag({ content: '#speech-stand-in { opacity: 0 }' });
  await page.getByRole('tab', { name: /Tally/ }).click();
  return page;
}

test('tally list, counter and summary', async () => {
  const page = await openTallyTab((await createTestTeam(createDemoRecords)).owner);
  await findText(page, 'Compartment 118').waitFor();
  await captureScreenshot(page, 'tally-list');
  await enterText(page, 'Search compartment', '999');
  await captureScreenshot(page, 'tally-list-no-match');
  await pressButton(page, 'Show all');

  await pressButton(page, /^Compartment 129/);
  await captureScreenshot(page, 'tally-read-only');
  await pressButton(page, 'Back');

  await pressButton(page, /^Compartment 118/);
  await captureScreenshot(page, 'tally-counter');
  await pressButton(page, 'Count by voice');
  await speakTranscript(page, 'pine fifty');
  await captureScreenshot(page, 'tally-counter-listening');
  await speakTranscript(page, 'pine three two');
  await captureScreenshot(page, 'tally-counter-not-understood');

  await pressButton(page, /^Pine 50 cm: /);
  await enterText(page, 'Trees', '2.5');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'tally-row-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Summary');
  await captureScreenshot(page, 'tally-summary');
  await findText(page, 'Total').evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await captureScreenshot(page, 'tally-summary-tables');
  await pressButton(page, 'Delete tally');
  await captureScreenshot(page, 'tally-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Set tree volumes');
  await enterText(page, 'Volume at 52 cm', '2.4.1');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'tally-tree-volumes-invalid');
});

test('first tally of a new team, offline', async () => {
  const page = await openTallyTab((await createTestTeam()).owner);
  await captureScreenshot(page, 'tally-list-empty');
  await page.getByRole('radio', { name: 'Production' }).click();
  await captureScreenshot(page, 'production-list-empty');

  await page.context().setOffline(true);
  await pressButton(page, 'New tally');
  await pressButton(page, 'Start counting');
  await captureScreenshot(page, 'tally-new');
  await pressButton(page, 'Compartment: Choose');
  await enterText(page, 'Search or type a new one', '1147b upper north slope');
  await pressButton(page, /^Add “/);
  await pressButton(page, 'Start counting');
  await findText(page, 'No trees counted yet').waitFor();
  await captureScreenshot(page, 'tally-counter-empty');
  await pressButton(page, 'Summary');
  await captureScreenshot(page, 'tally-summary-empty');
  await pressButton(page, 'Close');

  await pressButton(page, 'Choose a species');
  await enterText(page, 'Search or type a new one', LONG_SPECIES);
  await pressButton(page, /^Add “/);
  await pressButton(page, `${LONG_SPECIES} 22 cm: 0`);
  await enterText(page, 'Trees', '12345');
  await enterText(page, 'Height', '24,5');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'tally-counter-long-names');

  await pressButton(page, 'Count by voice');
  for (const transcript of ['oak 8', 'beech 60', 'black pine 200']) {
    await speakTranscript(page, transcript);
  }
  await captureScreenshot(page, 'tally-counter-many-species');
  await pressButton(page, 'Stop listening');
  await page.evaluate(() => {
    window.preview.services.speech.getAccess = () => Promise.resolve('denied');
  });
  await pressButton(page, 'Count by voice');
  await captureScreenshot(page, 'tally-counter-microphone-refused');
  await pressButton(page, 'Summary');
  await captureScreenshot(page, 'tally-summary-wide-range');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await pressButton(page, /^Compartment 1147b/);
  await pressButton(page, 'Import from tally');
  await captureScreenshot(page, 'production-no-factors');
  await pressButton(page, 'Open tree volumes');
  await captureScreenshot(page, 'tally-tree-volumes-empty');
  await enterText(page, 'Volume at 22 cm', '0.29');
  await pressButton(page, 'Save');
  await pressButton(page, 'Import from tally');
  await captureScreenshot(page, 'production-incomplete-import');
});

test('production', async () => {
  const page = await openTallyTab(DEMO_ACCOUNTS.member);
  await page.getByRole('radio', { name: 'Production' }).click();
  await findText(page, 'Compartment 112').waitFor();
  await captureScreenshot(page, 'production-list');

  const statesByCode = {
    112: 'in-progress',
    124: 'above-target',
    129: 'no-target',
    133: 'no-tally',
  };
  for (const [code, state] of Object.entries(statesByCode)) {
    await pressButton(page, new RegExp(`^Compartment ${code}`));
    await captureScreenshot(page, `production-${state}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Compartment 113/);
  await captureScreenshot(page, 'production-newer-tally');
  await findText(page, /^Imported by/).evaluate((text) => text.scrollIntoView());
  await captureScreenshot(page, 'production-target');
  await pressButton(page, 'Import from tally');
  await captureScreenshot(page, 'production-replace');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Settings');
  await pressButton(page, /^Tree volumes/);
  await captureScreenshot(page, 'tally-tree-volumes-read-only');
});

test('voice entry in the stack editor', async () => {
  const page = await openTallyTab(DEMO_ACCOUNTS.owner);
  await page.getByRole('tab', { name: /Stacks/ }).click();
  await pressButton(page, 'New stack');
  await pressButton(page, 'Speak Length');
  await page
    .getByLabel('Stop listening')
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreenshot(page, 'voice-listening');
  await speakTranscript(page, 'two five');
  await captureScreenshot(page, 'voice-rejected');
  await pressButton(page, 'Speak Length');
  await speakTranscript(page, 'two point five');
  await captureScreenshot(page, 'voice-accepted');
});
