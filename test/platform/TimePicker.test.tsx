import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from '../../src/platform/TimePicker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const onChange = jest.fn();
  const onClose = jest.fn();
  render(<TimePicker value="02:30" onChange={onChange} onClose={onClose} />);
  const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { onChange, onClose, nativeProps: nativePicker.mock.lastCall[0] };
}

test('opens at the given time', () => {
  const { value } = renderPicker().nativeProps;

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test('reports the chosen time as HH:mm', () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date(2024, 0, 15, 17, 5));

  expect(onChange).toHaveBeenCalledWith('17:05');
});

test('closes after a choice only where it is a dialog', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date());

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
