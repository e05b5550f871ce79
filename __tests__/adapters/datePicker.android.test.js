import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { datePicker } from '../../src/adapters/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const { DatePicker } = datePicker;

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

it('reports a dialog that fails to open as dismissed', () => {
  const onDismiss = jest.fn();
  render(<DatePicker value={null} onDismiss={onDismiss} />);
  const [{ onError }] = DateTimePickerAndroid.open.mock.lastCall;

  onError(new Error('No activity'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
