import { fireEvent, render, screen } from '@testing-library/react-native';
import { datePicker } from '../../src/adapters/datePicker';
import '../../src/i18n';
import ThemeProvider from '../../src/styles/ThemeProvider';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));

const renderPicker = props =>
  render(
    <ThemeProvider colorScheme="dark">
      <datePicker.DatePicker value="1951-02-14" {...props} />
    </ThemeProvider>,
  );

it('shows the value as local midnight', () => {
  renderPicker();

  expect(screen.root).toHaveProp('value', new Date(1951, 1, 14));
});

it.each([0, 23])('reports the local day of a date picked at hour %i', hour => {
  const onChange = jest.fn();
  renderPicker({ onChange });

  fireEvent(screen.root, 'valueChange', {}, new Date(2018, 4, 23, hour));

  expect(onChange).toHaveBeenCalledWith('2018-05-23');
});

it("follows the app's theme", () => {
  renderPicker();

  expect(screen.root).toHaveProp('themeVariant', 'dark');
});
