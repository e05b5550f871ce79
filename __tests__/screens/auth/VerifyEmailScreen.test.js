import { screen } from '@testing-library/react-native';
import { buildPatient, buildSession } from '../../support/builders/users';
import { buildErrorResponse, failConnection } from '../../support/fakeApi';
import {
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../support/renderApp';
import { advanceTime } from '../../support/startStore';

const params = { email: 'camille@example.com', password: 'long password' };

const renderVerification = handlers =>
  renderApp({
    user: null,
    route: 'VerifyEmail',
    params,
    handlers: {
      verifyEmail: buildSession(buildPatient()),
      resendCode: () => undefined,
      ...handlers,
    },
  });

const finishCountdown = () => runAndSettle(() => advanceTime(60_000));

const getResendButton = () =>
  screen.getByRole('button', { name: /Send a new code/ });

it('verifies at the sixth digit and opens Home', async () => {
  const { api } = await renderVerification();

  await typeText('Verification code', '012345');

  expect(api.getRequests('verifyEmail')).toMatchObject([
    { body: { ...params, code: '012345' } },
  ]);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('does not send an incomplete code', async () => {
  const { api } = await renderVerification();
  await typeText('Verification code', '123');

  await pressButton('Verify email');

  expect(screen.getByText('Enter all 6 digits of the code.')).toBeOnTheScreen();
  expect(api.getRequests('verifyEmail')).toEqual([]);
});

it('shows the refusal after each wrong code', async () => {
  await renderVerification({
    verifyEmail: () => buildErrorResponse(422, 'invalid_code'),
  });

  for (const code of ['111111', '222222']) {
    await typeText('Verification code', code);

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  }
});

it('keeps the code when the connection fails', async () => {
  await renderVerification({ verifyEmail: failConnection });

  await typeText('Verification code', '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(/We can’t reach Arnica/);
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue(
    '123456',
  );
});

it('enables resending when the countdown ends', async () => {
  await renderVerification();
  expect(getResendButton()).toBeDisabled();

  await finishCountdown();

  expect(getResendButton()).toBeEnabled();
});

it('restarts the countdown after resending', async () => {
  const { api } = await renderVerification();
  await finishCountdown();

  await pressButton('Send a new code');

  expect(api.getRequests('resendCode')).toMatchObject([
    { body: { email: params.email } },
  ]);
  expect(getResendButton()).toBeDisabled();
});

it('allows another attempt when resending fails', async () => {
  await renderVerification({ resendCode: failConnection });
  await finishCountdown();

  await pressButton('Send a new code');

  expect(screen.getByText(/We can’t reach Arnica/)).toBeOnTheScreen();
  expect(getResendButton()).toBeEnabled();
});

it('opens Sign in with the email filled in', async () => {
  await renderVerification();

  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(params.email);
});
