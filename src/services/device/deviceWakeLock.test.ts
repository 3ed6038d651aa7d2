import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceWakeLock } from './deviceWakeLock';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on until every lock is released', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirst = deviceWakeLock.acquire();
  const releaseSecond = deviceWakeLock.acquire();

  releaseFirst();
  expect(activeTags.size).toBe(1);

  releaseSecond();
  expect(activeTags.size).toBe(0);
});
