import { screen } from '@testing-library/react-native';
import { resumeAfterMinutes } from '../../support/background';
import { buildNotification } from '../../support/builders/notifications';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../support/renderApp';

const ACCEPTING_HANDLERS = { checkPassword: () => undefined };

const lockApp = phone => runAndSettle(() => resumeAfterMinutes(phone, 16));

const submitPassword = async () => {
  await typeText('Password', 'long password');
  await pressButton('Unlock');
};

it('covers the screens in the background', async () => {
  const { adapters } = await renderApp();

  await runAndSettle(() => adapters.appState.setState('background'));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

it('returns to a half-filled form after unlocking', async () => {
  const phone = await renderApp({
    route: 'ProfileForm',
    handlers: ACCEPTING_HANDLERS,
  });
  await typeText('First name', 'Odile');
  await lockApp(phone);

  await submitPassword();

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Odile');
});

it('keeps the screens hidden after a wrong password', async () => {
  const checkPassword = () => buildErrorResponse(403, 'wrong_password');
  await lockApp(await renderApp({ handlers: { checkPassword } }));

  await submitPassword();

  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong password/);
  expect(screen.queryByText('Hello, Camille')).toBeNull();
});

it('opens a pressed notification only after unlocking', async () => {
  const phone = await renderApp({ handlers: ACCEPTING_HANDLERS });
  const notification = buildNotification();
  await lockApp(phone);

  await runAndSettle(() =>
    phone.adapters.notifier.pressNotification(notification),
  );
  await submitPassword();

  expect(
    phone.api.getRequests('checkPassword', 'getPrescription'),
  ).toMatchObject([
    { name: 'checkPassword' },
    { params: { prescriptionId: notification.targetId } },
  ]);
});

it('signs out to Welcome', async () => {
  await lockApp(await renderApp());

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(
    screen.getByRole('button', { name: 'Create an account' }),
  ).toBeOnTheScreen();
});
