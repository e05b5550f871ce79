import { screen } from '@testing-library/react-native';
import { darkColors } from '../../../../src/styles/colors';
import { resumeAfterMinutes } from '../../../support/background';
import { buildPharmacist } from '../../../support/builders/users';
import { buildErrorResponse } from '../../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';

const DEVICE_UNLOCK = { name: 'Biometrics or passcode' };

const enableDeviceUnlock = async checkPassword => {
  const phone = await renderApp({
    route: 'Account',
    handlers: { checkPassword },
  });
  await pressControl('switch', DEVICE_UNLOCK.name);
  await typeText('Password', 'long password');
  await pressButton('Switch on');
  return phone;
};

it('shows a pharmacist their name and no profiles', async () => {
  await renderApp({ user: buildPharmacist(), route: 'Account' });

  expect(screen.getByText('Sarah Benali')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Profiles' })).toBeNull();
});

it('leaves device unlock off after a wrong password', async () => {
  await enableDeviceUnlock(() => buildErrorResponse(403, 'wrong_password'));

  await pressButton('Close');

  expect(screen.getByRole('switch', DEVICE_UNLOCK)).not.toBeChecked();
});

it('offers the password when the enabled device unlock fails', async () => {
  const phone = await enableDeviceUnlock(() => undefined);
  phone.adapters.deviceAuthentication.authenticateUser = () =>
    Promise.reject(new Error('Sensor lockout'));

  await runAndSettle(() => resumeAfterMinutes(phone, 16));

  expect(
    screen.getByText(/Try again or enter your password/),
  ).toBeOnTheScreen();
});

it('keeps the new password when the current one is wrong', async () => {
  const changePassword = () => buildErrorResponse(403, 'wrong_password');
  await renderApp({ route: 'ChangePassword', handlers: { changePassword } });
  await typeText('Current password', 'mistyped');
  await typeText('New password', 'a long password');

  await pressButton('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong password/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'a long password',
  );
});

it('offers a pharmacist the export but not the deletion', async () => {
  await renderApp({ user: buildPharmacist(), route: 'Account' });

  expect(screen.getByText('Export my data')).toBeOnTheScreen();
  expect(screen.queryByText('Delete my account')).toBeNull();
});

it('applies the picked theme at once', async () => {
  await renderApp({ route: 'Account' });
  await pressButton(/Theme/);

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Account' })).toHaveStyle({
    color: darkColors.text,
  });
});
