import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../dev/fakes';
import DateField from '../../../src/components/form/DateField';
import { renderComponent } from '../renderComponent';

const openPicker = ({ isDialog = false, ...props } = {}) => {
  const onChange = jest.fn();
  const adapters = createFakeAdapters();
  adapters.datePicker.isDialog = isDialog;
  renderComponent(
    <DateField
      label="Birth date"
      value={null}
      onChange={onChange}
      {...props}
    />,
    { adapters },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Birth date' }));
  return onChange;
};

const selectDate = date =>
  fireEvent.changeText(screen.getByTestId('date-picker'), date);

it('includes the formatted date in its accessible name', () => {
  renderComponent(<DateField label="Birth date" value="1951-02-14" />);

  expect(
    screen.getByRole('button', { name: 'Birth date, 14 Feb 1951' }),
  ).toBeOnTheScreen();
});

it('reports the date of an inline picker when Done is pressed', () => {
  const onChange = openPicker();
  selectDate('1951-02-13');
  selectDate('1951-02-14');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['1951-02-14']]);
});

it('reports nothing when the inline picker is closed', () => {
  const onChange = openPicker();
  selectDate('1951-02-14');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});

it.each([
  ['maximumDate', '2001-05-06'],
  ['minimumDate', '2999-05-06'],
])('starts at %s when today is out of range', (propName, date) => {
  openPicker({ [propName]: date });

  expect(screen.getByTestId('date-picker')).toHaveDisplayValue(date);
});

it('reports the date of a dialog picker at once and closes it', () => {
  const onChange = openPicker({ isDialog: true });

  selectDate('1951-02-14');

  expect(onChange).toHaveBeenCalledWith('1951-02-14');
  expect(screen.queryByTestId('date-picker')).toBeNull();
});
