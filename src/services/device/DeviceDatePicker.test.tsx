import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onSelect = jest.fn();
const onCancel = jest.fn();

/** What a user does in each platform's picker. */
const PICKER_DRIVERS = {
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmSelection() {},
    cancelSelection: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    getOptions: () => DateTimePicker.mock.lastCall[0],
    confirmSelection: () => fireEvent.press(screen.getByText('Done')),
    cancelSelection: () => fireEvent.press(screen.getByText('Cancel')),
  },
};
const picker = PICKER_DRIVERS[Platform.OS];

function createPickerElement() {
  return (
    <DeviceDatePicker
      title="Date"
      initialDay="2027-03-01"
      onSelect={(day) => onSelect(day)}
      onCancel={onCancel}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createPickerElement());
});

test('opens on the initial day in the local time zone', () => {
  expect(picker.getOptions().value).toEqual(new Date(2027, 2, 1));
});

test('selects the local day of the chosen date', () => {
  act(() => picker.getOptions().onValueChange({}, new Date(2027, 2, 15, 23, 30)));
  picker.confirmSelection();

  expect(onSelect.mock.calls).toEqual([['2027-03-15']]);
});

test('selects nothing when it is cancelled', () => {
  picker.cancelSelection();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

test('opens no further dialog when its screen renders again', () => {
  DateTimePickerAndroid.open.mockClear();

  screen.rerender(createPickerElement());

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
