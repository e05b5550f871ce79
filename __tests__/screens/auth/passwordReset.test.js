import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../support/renderApp';
import { advanceTime } from '../../support/startStore';

const refuseCode = () => buildErrorResponse(422, 'invalid_code');

const requestCode = async handlers => {
  const phone = await renderApp({
    user: null,
    route: 'ForgotPassword',
    params: { email: 'camille@example.com' },
    handlers: {
      requestPasswordReset: () => undefined,
      checkResetCode: () => undefined,
      ...handlers,
    },
  });
  await pressButton('Send code');
  return phone;
};

it('refuses a wrong code before asking for a password', async () => {
  await requestCode({ checkResetCode: refuseCode });

  await typeText('Verification code', '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  expect(screen.queryByLabelText('New password')).toBeNull();
});

it('sends a new code after the countdown', async () => {
  const { api } = await requestCode();
  await runAndSettle(() => advanceTime(60_000));

  await pressButton('Send a new code');

  expect(api.getRequests('requestPasswordReset')).toHaveLength(2);
});

it('leads back to the code when it expires on the password screen', async () => {
  await requestCode({ resetPassword: refuseCode });
  await typeText('Verification code', '123456');
  await typeText('New password', 'a long password');
  await pressButton('Save password');

  await pressButton('Get a new code');

  expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
});
