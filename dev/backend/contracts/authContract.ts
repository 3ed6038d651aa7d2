import { describe, expect, test } from '@jest/globals';

import type { User } from '@/domain/team';

import {
  createCredentials,
  getCurrentUser,
  signUp,
  type ConnectDevice,
} from '../testing/testDevices';
import { TEST_PASSWORD } from '../memoryBackend';

export function describeAuthContract(connectDevice: ConnectDevice): void {
  describe('AuthService', () => {
    test('reports no user on a new device', async () => {
      expect(await getCurrentUser(connectDevice().auth)).toBeNull();
    });

    test('never reports a new user without the display name', async () => {
      const { auth } = connectDevice();
      const reportedUsers: (User | null)[] = [];
      auth.subscribeToUser((user) => reportedUsers.push(user));
      await getCurrentUser(auth);

      await auth.signUp({ ...createCredentials(), displayName: ' Işıl Öztürk ' });
      await getCurrentUser(auth);

      expect(reportedUsers.map((user) => user && user.displayName)).toEqual([null, 'Işıl Öztürk']);
    });

    test('signs in on another device, ignoring case and spaces around the e-mail address', async () => {
      const { user } = await signUp(connectDevice());
      const { auth } = connectDevice();

      await auth.signIn({ email: ` ${user.email.toUpperCase()} `, password: TEST_PASSWORD });

      expect(await getCurrentUser(auth)).toEqual(user);
    });

    test('reports no user after sign-out', async () => {
      const { auth } = await signUp(connectDevice());

      await auth.signOut();

      expect(await getCurrentUser(auth)).toBeNull();
    });

    test('does not call a listener after it unsubscribes', async () => {
      const device = connectDevice();
      const reportedUsers: (User | null)[] = [];
      const unsubscribe = device.auth.subscribeToUser((user) => reportedUsers.push(user));
      await getCurrentUser(device.auth);

      unsubscribe();
      await signUp(device);

      expect(reportedUsers).toEqual([null]);
    });

    test('refuses a wrong password', async () => {
      const { user } = await signUp(connectDevice());

      await expect(
        connectDevice().auth.signIn({ email: user.email, password: 'wrong-password' }),
      ).rejects.toMatchObject({ kind: 'failed', message: 'Wrong e-mail address or password.' });
    });

    test('refuses an unknown e-mail address like a wrong password', async () => {
      await expect(connectDevice().auth.signIn(createCredentials())).rejects.toThrow(
        'Wrong e-mail address or password.',
      );
    });

    test('refuses a second account for one e-mail address', async () => {
      const { user } = await signUp(connectDevice());

      await expect(
        connectDevice().auth.signUp({ ...user, password: TEST_PASSWORD }),
      ).rejects.toThrow('An account with this e-mail address already exists.');
    });

    test.each([
      [{ password: '12345' }, 'Choose a password of at least 6 characters.'],
      [{ email: 'forester' }, 'This is not a valid e-mail address.'],
    ])('refuses a sign-up with %j', async (fields, message) => {
      const account = { ...createCredentials(), displayName: 'Test User', ...fields };

      await expect(connectDevice().auth.signUp(account)).rejects.toThrow(message);
    });

    test('accepts a password reset for an existing account', async () => {
      const { user } = await signUp(connectDevice());

      await expect(connectDevice().auth.sendPasswordReset(user.email)).resolves.toBeUndefined();
    });

    test('does not reveal in a password reset that an account is unknown', async () => {
      const { email } = createCredentials();

      await expect(connectDevice().auth.sendPasswordReset(email)).resolves.toBeUndefined();
    });
  });
}
