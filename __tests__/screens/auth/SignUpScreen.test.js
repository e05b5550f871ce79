import { screen } from '@testing-library/react-native';
import { failConnection } from '../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';

const EMAIL = 'camille@example.com';
const PASSWORD = 'long password';
const TERMS_LABEL = /I accept the terms/;
const HEALTH_DATA_LABEL = /I consent to/;

const fillSignUpForm = async ({
  email = EMAIL,
  password = PASSWORD,
  consents = [TERMS_LABEL, HEALTH_DATA_LABEL],
  signUp = () => undefined,
} = {}) => {
  const phone = await renderApp({
    user: null,
    route: 'SignUp',
    handlers: { signUp },
  });
  await typeText('Email', email);
  await typeText('Password', password);
  for (const name of consents) {
    await pressControl('checkbox', name);
  }
  return phone;
};

it('sends the form with the language and opens verification', async () => {
  const { api } = await fillSignUpForm({ email: `${EMAIL} ` });

  await pressButton('Create account');

  expect(api.getRequests('signUp')[0].body).toEqual({
    email: EMAIL,
    password: PASSWORD,
    acceptsTerms: true,
    acceptsHealthDataProcessing: true,
    language: 'en',
  });
  expect(
    screen.getByRole('heading', { name: 'Check your email' }),
  ).toBeOnTheScreen();
});

it.each([
  [/Enter an email like/, { email: 'camille' }],
  [/Use at least 10 characters/, { password: '123456789' }],
  [/Accept the terms/, { consents: [HEALTH_DATA_LABEL] }],
  [/We need your consent/, { consents: [TERMS_LABEL] }],
])('shows %s and sends nothing', async (expectedPattern, fields) => {
  const { api } = await fillSignUpForm(fields);

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedPattern);
  expect(api.getRequests('signUp')).toEqual([]);
});

it("shows the server's refusal of the email beside that field", async () => {
  const body = { code: 'validation_failed', fields: { email: 'invalid' } };
  await fillSignUpForm({ signUp: () => Response.json(body, { status: 422 }) });

  await pressButton('Create account');

  expect(screen.getByHintText(/Enter an email like/)).toHaveDisplayValue(EMAIL);
});

it('keeps the input when the connection fails', async () => {
  await fillSignUpForm({ signUp: failConnection });

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(/We can’t reach Arnica/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

it.each([
  ['Read the terms', 'What Arnica does'],
  ['How we use your data', 'Who sees what'],
])(
  '"%s" opens the text that contains "%s"',
  async (linkName, expectedHeading) => {
    await renderApp({ user: null, route: 'SignUp' });

    await pressButton(linkName);

    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  },
);

it('asks before Back discards the input', async () => {
  await fillSignUpForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not block the way from verification to Sign in', async () => {
  await fillSignUpForm();
  await pressButton('Create account');

  await pressButton('Sign in');

  expect(
    screen.getByRole('heading', { name: 'Welcome back' }),
  ).toBeOnTheScreen();
});
