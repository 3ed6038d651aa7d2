import { render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { MissingSettingsScreen } from './MissingSettingsScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const NAMES = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_MAPBOX_TOKEN'];

test('each missing setting is named', () => {
  render(<MissingSettingsScreen names={NAMES} />);

  for (const name of NAMES) expect(screen.getByText(name)).toBeVisible();
});

test('the splash screen is hidden', () => {
  hide.mockClear();

  render(<MissingSettingsScreen names={NAMES} />);

  expect(hide).toHaveBeenCalledTimes(1);
});
