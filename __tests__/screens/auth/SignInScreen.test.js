import { fireEvent, screen } from '@testing-library/react-native';
import { buildPatient, buildSession } from '../../support/builders/users';
import { buildErrorResponse, failConnection } from '../../support/fakeApi';
import {
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  runAndSettle,
  typeText,
} from '../../support/renderApp';
import { advanceTime } from '../../support/startStore';

const CREDENTIALS = {
  email: 'camille@example.com',
  password: ' long password ',
};

const fillSignInForm = async handlers => {
  const phone = await renderApp({
    user: null,
    route: 'SignIn',
    handlers: { signIn: buildSession(buildPatient()), ...handlers },
  });
  await typeText('Email', ` ${CREDENTIALS.email} `);
  await typeText('Password', CREDENTIALS.password);
  return phone;
};

it('shows an error beside each empty field and sends nothing', async () => {
  const { api } = await renderApp({ user: null, route: 'SignIn' });

  await pressButton('Sign in');

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.getRequests('signIn')).toEqual([]);
});

it('sends the trimmed email, the untrimmed password and the device name', async () => {
  const { api } = await fillSignInForm();

  await pressButton('Sign in');

  expect(api.getRequests('signIn')[0].body).toEqual({
    ...CREDENTIALS,
    deviceName: 'Test phone',
  });
});

it('opens Home when the credentials are accepted', async () => {
  await fillSignInForm();

  await pressButton('Sign in');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('sends one request for the return key and the button together', async () => {
  const { api } = await fillSignInForm();

  await runAndSettle(() => {
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  });

  expect(api.getRequests('signIn')).toHaveLength(1);
});

it.each([
  [
    /Wrong email or password/,
    () => buildErrorResponse(401, 'invalid_credentials'),
  ],
  [
    /Try again in 15 min/,
    () => buildErrorResponse(423, 'account_locked', { retryAfterSeconds: 900 }),
  ],
  [/We can’t reach Arnica/, failConnection],
])(
  'shows %s and keeps the input when sign-in fails',
  async (expectedPattern, signIn) => {
    await fillSignInForm({ signIn });

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedPattern);
    expect(screen.getByLabelText('Password')).toHaveProp(
      'value',
      CREDENTIALS.password,
    );
  },
);

it('requests a code and continues to verification when the email is unverified', async () => {
  const { api } = await fillSignInForm({
    signIn: () => buildErrorResponse(403, 'email_not_verified'),
    resendCode: () => undefined,
  });

  await pressButton('Sign in');
  await typeText('Verification code', '123456');

  expect(api.getRequests('resendCode', 'verifyEmail')).toMatchObject([
    { name: 'resendCode', body: { email: CREDENTIALS.email } },
    { name: 'verifyEmail', body: CREDENTIALS },
  ]);
});

it('counts the lockout down', async () => {
  await fillSignInForm({
    signIn: () =>
      buildErrorResponse(423, 'account_locked', { retryAfterSeconds: 130 }),
  });
  await pressButton('Sign in');

  await runAndSettle(() => advanceTime(80_000));

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 1 min/);
});

it('shows an error within 15 s and keeps the input when the API does not answer', async () => {
  const { adapters } = await fillSignInForm();
  adapters.fetch = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  await pressButtonWithoutWaiting('Sign in');

  await runAndSettle(() => advanceTime(14_000));

  expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
  expect(screen.getByLabelText('Password')).toHaveProp(
    'value',
    CREDENTIALS.password,
  );
});
