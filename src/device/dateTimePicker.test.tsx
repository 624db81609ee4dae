import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test('the picker is a dialog on Android and inline on iOS', () => {
  expect(dateTimePicker.presentation).toBe({ android: 'dialog', ios: 'inline' }[Platform.OS]);
});

test('a picked value is passed on without the native event', () => {
  const onChange = jest.fn();
  render(<dateTimePicker.Component mode="date" value={new Date(0)} onChange={onChange} />);

  NativeDateTimePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, new Date(86_400_000));

  expect(onChange.mock.calls).toEqual([[new Date(86_400_000)]]);
});
