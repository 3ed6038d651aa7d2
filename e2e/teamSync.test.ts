import { findText, openApp } from './support/app';
import { createTestTeam, generateAccount } from './support/testTeams';
import {
  enterText,
  findStackRow,
  pressButton,
  saveFirewoodStack,
  signUp,
} from './support/userActions';

test('a user who joins by invite code sees a stack that was recorded offline', async () => {
  const { owner, team } = await createTestTeam();
  const ownerPage = await openApp({ account: owner });
  await ownerPage.context().setOffline(true);
  await saveFirewoodStack(ownerPage, 'A-12');
  await findText(findStackRow(ownerPage, 'A-12'), 'Pending').waitFor();
  await ownerPage.context().setOffline(false);
  await findText(findStackRow(ownerPage, 'A-12'), 'Synced').waitFor();

  const newMemberPage = await openApp();
  await signUp(newMemberPage, generateAccount('New Member'));
  await pressButton(newMemberPage, 'Join with an invite code');
  await enterText(newMemberPage, 'Invite code', team.inviteCode.toLowerCase());
  await pressButton(newMemberPage, 'Join team');

  expect(await findStackRow(newMemberPage, 'A-12').innerText()).toContain('1.950');
});
