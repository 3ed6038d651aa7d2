import { screen } from '@testing-library/react-native';

import { getAccountKey } from '@/store/accountStore';
import { buildStack } from '@dev/testing/recordBuilders';
import { renderApp, renderTeam, restartApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const records = { stacks: [buildStack()] };

test('a signed-in user reopens the app offline in the last team', async () => {
  const { services } = await renderTeam({ records });
  screen.unmount();
  services.connectivity.setOnline(false);
  await renderApp(services);

  expect(screen.getByLabelText(/^Stack A-1,/)).toBeOnTheScreen();
});

test('the last team opens while the auth service has not answered', async () => {
  const { services } = await renderTeam({ records });
  jest.spyOn(services.auth, 'subscribeToUser').mockReturnValue(() => undefined);
  await restartApp(services);

  expect(screen.getByLabelText(/^Stack A-1,/)).toBeOnTheScreen();
});

test('unreadable account data leads to Team Select, which downloads the teams again', async () => {
  const { services, owner } = await renderTeam({ records });
  services.storage.values.set(getAccountKey(owner.id), '{"teams":');
  await restartApp(services);
  await pressControl(/^Test District/);

  expect(screen.getByLabelText(/^Stack A-1,/)).toBeOnTheScreen();
});

test('the recovery screen reopens the stored records', async () => {
  const { services } = await renderTeam({ records });
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await restartApp(services);
  expect(screen.getByText('Your records are safe')).toBeOnTheScreen();
  await pressControl('Try again');

  expect(screen.getByLabelText(/^Stack A-1,/)).toBeOnTheScreen();
});
