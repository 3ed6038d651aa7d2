const { format, TextDecoder } = require('node:util');

const { configure } = require('@testing-library/react-native');

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Under Node, @exodus/bytes expects a complete TextDecoder. Expo installs a UTF-8 one.
globalThis.TextDecoder = TextDecoder;

configure({ asyncUtilTimeout: 10_000 });

let consoleMessages = [];

beforeEach(() => {
  // The whole app runs, with timers (sync, tabs, lists) that set state between two act() calls.
  // Outside act(), React then schedules those updates as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
