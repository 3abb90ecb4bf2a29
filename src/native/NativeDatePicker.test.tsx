import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = { mode: 'date', title: 'Born', value: new Date(2020, 0, 1), onCancel() {} } as const;
const PICKED_DATE = new Date(1948, 4, 9);

afterEach(() => jest.restoreAllMocks());

it('confirms on iOS only when Done is pressed', () => {
  const onConfirm = jest.fn();
  render(<NativeDatePicker {...PROPS} onConfirm={onConfirm} />);

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

it('opens the Android dialog once, however often the form renders', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<NativeDatePicker {...PROPS} onConfirm={jest.fn()} />);
  screen.rerender(<NativeDatePicker {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
