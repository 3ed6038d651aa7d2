import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { createTestTeam } from '@dev/testing/createTestTeam';
import { renderApp, runAndSettle } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

function createNewUserDevice() {
  const { backend, snapshot } = createTestTeam();
  const signedInUser = backend.seedUser();
  const services = createTestServices((device) =>
    backend.connectDevice({ ...device, signedInUser }),
  );
  return { services, inviteCode: snapshot.team.inviteCode };
}

async function joinTeam(inviteCode) {
  await pressControl('Join with an invite code');
  await enterText('Invite code', inviteCode);
  await pressControl('Join team');
}

test('a created team opens on its empty stack list', async () => {
  await renderApp(createNewUserDevice().services);
  await pressControl('Create a team');
  await enterText('Team name', 'North Forest');
  await pressControl('Create team');

  expect(screen.getByText('North Forest')).toBeOnTheScreen();
  expect(screen.getByText(/^No stacks yet/)).toBeOnTheScreen();
});

test('an invite code in lower case with a space joins its team', async () => {
  const { services, inviteCode } = createNewUserDevice();
  await renderApp(services);
  await joinTeam(`${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase());

  expect(screen.getByText('Test District')).toBeOnTheScreen();
});

test('a short invite code is refused with the expected length', async () => {
  await renderApp(createNewUserDevice().services);
  await joinTeam('ABC');

  expect(screen.getByText('An invite code has 8 characters')).toBeOnTheScreen();
});

test('a failed team download can be retried', async () => {
  const { services } = createNewUserDevice();
  jest.spyOn(services.teamApi, 'listTeams').mockRejectedValueOnce(new Error('Server error.'));
  await renderApp(services);
  await pressControl('Try again');

  expect(screen.getByText('No team yet')).toBeOnTheScreen();
});

test('the Go key creates no second team while the first request runs', async () => {
  const { services } = createNewUserDevice();
  const createTeam = jest
    .spyOn(services.teamApi, 'createTeam')
    .mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  await pressControl('Create a team');
  await enterText('Team name', 'North Forest');
  await pressControl('Create team');
  await runAndSettle(() => void fireEvent(screen.getByLabelText('Team name'), 'submitEditing'));

  expect(createTeam).toHaveBeenCalledTimes(1);
});
