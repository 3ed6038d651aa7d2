import { openSettings, openURL } from 'expo-linking';

import { deviceLinking } from './deviceLinking';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test('openUrl passes the URL unchanged', async () => {
  await deviceLinking.openUrl('https://example.org/?destination=40.6%2C31.5');

  expect(openURL).toHaveBeenCalledWith('https://example.org/?destination=40.6%2C31.5');
});

test('openUrl rejects if no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(deviceLinking.openUrl('https://example.org')).rejects.toThrow('No Activity found');
});

test('openAppSettings opens the system settings', async () => {
  await deviceLinking.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
