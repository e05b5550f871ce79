import { screen } from '@testing-library/react-native';
import { readStoredSession } from '../../../../src/api/storedSession';
import { buildErrorResponse, failConnection } from '../../../support/fakeApi';
import { acceptSocket } from '../../../support/phone';
import {
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';

const SUCCESS_MESSAGE = /Your account is closed/;

const submitDeletion = async deleteAccount => {
  const phone = await renderApp({
    route: 'DeleteAccount',
    handlers: { deleteAccount },
  });
  await pressButton('Continue');
  await typeText('Password', 'long password');
  await pressButtonWithoutWaiting('Delete account');
  return phone;
};

it('ends the session and confirms the deletion', async () => {
  const { adapters } = await submitDeletion(() => undefined);

  expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  expect(await readStoredSession(adapters.keychain)).toBeNull();
});

it('confirms the deletion when the socket closes before the response', async () => {
  let sendResponse;
  const phone = await submitDeletion(
    () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  );
  await runAndSettle(() =>
    acceptSocket(phone).closeFromServer(4401, 'session_revoked'),
  );
  expect(screen.getByText('Create an account')).toBeOnTheScreen();

  await runAndSettle(() => sendResponse());

  expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

it('confirms nothing when the session had already ended', async () => {
  await submitDeletion(() => buildErrorResponse(401, 'session_expired'));

  expect(screen.getByText('Create an account')).toBeOnTheScreen();
  expect(screen.queryByText(SUCCESS_MESSAGE)).toBeNull();
});

it.each([
  ['a wrong password', () => buildErrorResponse(403, 'wrong_password')],
  ['a lost connection', failConnection],
])('keeps the session and the input after %s', async (_cause, handler) => {
  const { adapters } = await submitDeletion(handler);

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long password');
  expect(await readStoredSession(adapters.keychain)).not.toBeNull();
});
