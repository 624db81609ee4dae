import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function createPicker(onChange = jest.fn()) {
  return <dateTimePicker.Component mode="date" value={new Date(0)} onChange={onChange} />;
}

test('the picker is a dialog on Android and inline on iOS', () => {
  expect(dateTimePicker.presentation).toBe({ android: 'dialog', ios: 'inline' }[Platform.OS]);
});

test('a picked value is passed to the latest onChange without the native event', () => {
  const nativePicker = { android: DateTimePickerAndroid.open, ios: NativeDateTimePicker }[Platform.OS];
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onChange));

  nativePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, new Date(86_400_000));

  expect(onChange.mock.calls).toEqual([[new Date(86_400_000)]]);
});

test('a second render does not open the Android dialog again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes({ android: 1, ios: 0 }[Platform.OS]);
});
