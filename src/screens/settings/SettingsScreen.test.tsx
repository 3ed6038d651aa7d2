import { screen } from '@testing-library/react-native';

import { countUnsyncedRecords } from '@/store/unsyncedRecords';
import { openSettings } from '@dev/testing/openSettings';
import { buildStack, TEST_OWNER } from '@dev/testing/recordBuilders';
import { renderTeam, restartApp, runAndSettle } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

test("shares the team's invite code", async () => {
  const { services, snapshot } = await renderTeam({ role: 'member' });
  const shareText = jest.spyOn(services.sharing, 'shareText');
  await openSettings();
  await pressControl('Share invite code');
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(snapshot.team.inviteCode));
});

test('keeps the default unit across a restart', async () => {
  const { services } = await renderTeam();
  await openSettings();
  await pressControl('ster');
  await restartApp(services);
  await openSettings();
  expect(screen.getByRole('radio', { name: 'ster' })).toBeChecked();
});

test('"Switch team" opens the list of teams', async () => {
  await renderTeam();
  await openSettings('Switch team');
  expect(screen.getByRole('button', { name: /Test District/ })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

describe('signing out with an unsynced record', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderTeam({ records: { stacks: [buildStack()] } }));
    await runAndSettle(() => services.connectivity.setOnline(false));
    await openSettings('Compartments');
    await pressControl('Compartment 112');
    await pressControl('Harvested');
    await pressControl('Save');
    await pressControl('Back');
    await pressControl('Sign out');
  });

  test('warns with their count', () => {
    expect(screen.getByText(/^1 record has not been synced/)).toBeOnTheScreen();
  });

  test('keeps the record on the phone', async () => {
    await pressControl('Sign out anyway');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await countUnsyncedRecords(services.storage, TEST_OWNER.id)).toBe(1);
  });
});
