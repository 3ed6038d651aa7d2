import { findText, openApp, reopenApp } from './support/app';
import { speakTranscript } from './support/speech';
import { createTestTeam } from './support/testTeams';
import { enterText, pressButton } from './support/userActions';

test('a tally counted offline by tap and voice survives a restart and becomes the target', async () => {
  const { owner } = await createTestTeam(() => ({ volumePerTreeByClass: { 24: 0.4, 32: 0.7 } }));
  const page = await openApp({ account: owner });
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: /Tally/ }).click();
  await pressButton(page, 'New tally');
  await pressButton(page, 'Compartment: Choose');
  await enterText(page, 'Search or type a new one', '118');
  await pressButton(page, 'Add “118”');
  await pressButton(page, 'Start counting');
  await pressButton(page, 'Choose a species');
  await pressButton(page, 'Fir');

  await page.getByLabel('Add Fir 24 cm').click({ clickCount: 20 });
  await page.getByLabel('Fir, 20 trees').waitFor();
  await pressButton(page, 'Count by voice');
  for (const transcript of ['pine thirty-two', 'thirty one', 'forty', 'undo']) {
    await speakTranscript(page, transcript);
    await findText(page, `Heard “${transcript}”`).waitFor();
  }

  await reopenApp(page);
  await page.getByRole('tab', { name: /Tally/ }).click();
  await page.getByLabel(/^Compartment 118, 22 trees/).waitFor();
  await page.getByRole('radio', { name: 'Production' }).click();
  await pressButton(page, /^Compartment 118/);
  await pressButton(page, 'Import from tally');
  expect(await findText(page, 'Remaining').locator('..').textContent()).toBe('Remaining9.400 m³');
});
