import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The adapter reads the platform when it loads.
jest.replaceProperty(Platform, 'OS', 'android');
const { DatePicker } = require('../../src/adapters/datePicker').datePicker;

it('opens the dialog once across renders', () => {
  render(<DatePicker value="1951-02-14" onChange={() => {}} />);

  screen.rerender(<DatePicker value="1951-02-14" onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog when unmounted', () => {
  render(<DatePicker value={null} onChange={() => {}} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
