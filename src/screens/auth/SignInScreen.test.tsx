import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@dev/backend/memoryBackend';
import { createTestServices } from '@dev/testing/createTestServices';
import { createTestTeam } from '@dev/testing/createTestTeam';
import { TEST_OWNER } from '@dev/testing/recordBuilders';
import { renderApp, runAndSettle } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

async function renderSignedOut() {
  const services = createTestServices(createTestTeam().backend.connectDevice);
  await renderApp(services);
  return services;
}

async function signIn(email, password) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

test("signing in leads to the user's teams, even with a space after the e-mail", async () => {
  await renderSignedOut();
  await signIn(`${TEST_OWNER.email} `, TEST_PASSWORD);

  expect(screen.getByText('Test District')).toBeOnTheScreen();
});

test("shows the service's error", async () => {
  const services = await renderSignedOut();
  jest.spyOn(services.auth, 'signIn').mockRejectedValue(new Error('This account is disabled.'));
  await signIn(TEST_OWNER.email, TEST_PASSWORD);

  expect(screen.getByText('This account is disabled.')).toBeOnTheScreen();
});

test('names each missing field', async () => {
  await renderSignedOut();
  await pressControl('Sign in');

  expect(screen.getByText('Enter your e-mail')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('says that signing in needs a connection', async () => {
  const services = await renderSignedOut();
  await runAndSettle(() => services.connectivity.setOnline(false));

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('a new account leads to Team Select under its name', async () => {
  await renderSignedOut();
  await pressControl('Create an account');
  await enterText('Your name', 'New User');
  await enterText('E-mail', 'new@example.org');
  await enterText('Password', TEST_PASSWORD);
  await pressControl('Create account');

  expect(screen.getByText('New User')).toBeOnTheScreen();
  expect(screen.getByText('No team yet')).toBeOnTheScreen();
});

test('a password reset is sent to the e-mail typed on the sign-in screen', async () => {
  const services = await renderSignedOut();
  const sendPasswordReset = jest.spyOn(services.auth, 'sendPasswordReset');
  await enterText('E-mail', TEST_OWNER.email);
  await pressControl('Forgot password?');
  await pressControl('Send the link');

  expect(sendPasswordReset).toHaveBeenCalledWith(TEST_OWNER.email);
  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});
