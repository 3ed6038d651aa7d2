import { findText, openApp, reopenApp } from './support/app';
import { createTestTeam, generateAccount } from './support/testTeams';
import {
  enterText,
  findStackRow,
  pressButton,
  saveFirewoodStack,
  signUp,
  startStack,
} from './support/userActions';

async function openEmptyTeam() {
  const { owner } = await createTestTeam();
  return openApp({ account: owner });
}

async function saveLogStack(page, number) {
  await startStack(page, number, '5');
  await page.getByLabel('Logs', { exact: true }).click();
  await enterText(page, 'Length', '4');
  await enterText(page, 'Mid-diameter', '30');
  await pressButton(page, 'Add piece');
  await pressButton(page, 'Save');
}

test('a new user creates a team and records firewood of 3.000 ster and 1.950 m³', async () => {
  const page = await openApp();
  await signUp(page, generateAccount('New User'));
  await pressButton(page, 'Create a team');
  await enterText(page, 'Team name', 'North District');
  await pressButton(page, 'Create team');
  await findText(page, 'No stacks yet – tap + to record your first stack').waitFor();

  await saveFirewoodStack(page, 'A-12');
  await findStackRow(page, 'A-12').click();

  await findText(page, /^3\.000\sster$/).waitFor();
  await findText(page, /^1\.950\sm³$/).waitFor();
});

test('a duplicate number in the same compartment is not saved', async () => {
  const page = await openEmptyTeam();
  await saveFirewoodStack(page, 'A-12');

  await saveFirewoodStack(page, 'a-12');

  await findText(page, /^Duplicate number/).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await findText(page, /In stock · 1 stack$/i).waitFor();
});

test('firewood and logs recorded offline are there after reopening offline', async () => {
  const page = await openEmptyTeam();
  await page.context().setOffline(true);
  await saveFirewoodStack(page, 'A-12');
  await saveLogStack(page, 'A-13');
  await findStackRow(page, 'A-13').waitFor();

  await reopenApp(page);

  expect(await findStackRow(page, 'A-12').innerText()).toContain('1.950');
  expect(await findStackRow(page, 'A-13').innerText()).toContain('0.283');
});
