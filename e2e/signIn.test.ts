import { DEMO_ACCOUNTS, DEMO_TEAM_NAME } from '@dev/demo/demoAccounts';

import { findText, openApp } from './support/app';
import { enterText, findStackRow, pressButton } from './support/userActions';

async function signIn(page, { email, password }) {
  await enterText(page, 'E-mail', email);
  await enterText(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

test('the demo stacks and layers are there at the first sign-in', async () => {
  const page = await openApp();

  await signIn(page, DEMO_ACCOUNTS.member);
  await findText(page, DEMO_TEAM_NAME).click();

  await findStackRow(page, 'A-12').waitFor();
  await page.getByRole('tab', { name: 'Map' }).click();
  await findText(page, 'You are in 112').waitFor();
});

test('a wrong password is refused with a message', async () => {
  const page = await openApp();

  await signIn(page, { ...DEMO_ACCOUNTS.owner, password: 'wrong-password' });

  expect(await page.getByRole('alert').innerText()).toMatch(/password/i);
});
