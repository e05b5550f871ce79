import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import FormCheckbox from '../../../src/components/form/FormCheckbox';
import FormSwitchRow from '../../../src/components/form/FormSwitchRow';
import PasswordField from '../../../src/components/form/PasswordField';
import SearchField from '../../../src/components/form/SearchField';
import TextField from '../../../src/components/form/TextField';
import { renderComponent } from '../renderComponent';

const ToggleForm = ({ Field }) => {
  const { control } = useForm({ defaultValues: { isShared: false } });
  return (
    <Field
      control={control}
      name="isShared"
      label="Allergies"
      title="Allergies"
    />
  );
};

it('TextField replaces its hint with the error', () => {
  renderComponent(<TextField label="Title" hint="Optional" error="Too long" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Optional')).toBeNull();
});

it('TextField restores value when the owner ignores a change', () => {
  renderComponent(
    <TextField label="Amount" value="23" onChangeText={jest.fn()} />,
  );

  fireEvent.changeText(screen.getByLabelText('Amount'), '23x');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('23');
});

it('PasswordField masks the text until Show password is pressed', () => {
  renderComponent(<PasswordField label="Password" value="secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('SearchField reports empty text when Clear search is pressed', () => {
  const onChangeText = jest.fn();
  renderComponent(
    <SearchField placeholder="Name" value="Léo" onChangeText={onChangeText} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it.each([
  ['checkbox', FormCheckbox],
  ['switch', FormSwitchRow],
])('a form %s is checked after a press', async (role, Field) => {
  renderComponent(<ToggleForm Field={Field} />);

  fireEvent.press(
    screen.getByRole(role, { name: 'Allergies', checked: false }),
  );

  expect(await screen.findByRole(role, { checked: true })).toBeOnTheScreen();
});
