import { DEMO_ACCOUNTS, DEMO_TEAM_NAME } from '@dev/demo/demoAccounts';

import { findText, openApp } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { createTestAccount } from '../support/testTeams';
import { enterText, pressButton } from '../support/userActions';

test('sign-in, sign-up and password reset', async () => {
  const page = await openApp();
  await findText(page, 'Forgot password?').waitFor();
  await captureScreenshot(page, 'account-sign-in');
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreenshot(page, 'account-sign-up-errors');
  await pressButton(page, 'Back to sign in');
  await enterText(page, 'E-mail', DEMO_ACCOUNTS.owner.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send the link');
  await findText(page, 'Check your e-mail').waitFor();
  await captureScreenshot(page, 'account-password-reset');
  await pressButton(page, 'Back to sign in');
  await page.context().setOffline(true);
  await captureScreenshot(page, 'account-sign-in-offline');
});

test('Team Select without a team', async () => {
  const page = await openApp({ account: await createTestAccount(), teamName: null });
  await findText(page, 'No team yet').waitFor();
  await captureScreenshot(page, 'account-teams-empty');
  await pressButton(page, 'Join with an invite code');
  await enterText(page, 'Invite code', 'ABCD2345');
  await pressButton(page, 'Join team');
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'account-join-error');
});

test('Team Select while the teams load', async () => {
  const page = await openApp();
  await page.evaluate((account) => {
    window.preview.services.teamApi.listTeams = () => new Promise(() => {});
    return window.preview.services.auth.signIn(account);
  }, DEMO_ACCOUNTS.member);
  await findText(page, 'Looking for your teams…').waitFor();
  await captureScreenshot(page, 'account-teams-loading');
});

test('the launch screen', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.member, teamName: null });
  await page.evaluate(() => {
    window.preview.services.storage.getAllKeys = () => new Promise(() => {});
  });
  await findText(page, DEMO_TEAM_NAME).click();
  await page.getByLabel('Opening Sterwood').waitFor();
  await captureScreenshot(page, 'account-launch');
});

test('Team Select offline', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.member, teamName: null });
  await findText(page, DEMO_TEAM_NAME).waitFor();
  await page.context().setOffline(true);
  await captureScreenshot(page, 'account-teams-offline');
});

test('the recovery screen', async () => {
  const page = await openApp({ account: DEMO_ACCOUNTS.member, teamName: null });
  await page.evaluate(() => {
    window.preview.services.storage.getAllKeys = () =>
      Promise.reject(new Error('The database is locked.'));
    // React logs each error that a boundary catches.
    console.error = () => undefined;
  });
  await findText(page, DEMO_TEAM_NAME).click();
  await findText(page, 'Your records are safe').waitFor();
  await captureScreenshot(page, 'account-recovery');
});
