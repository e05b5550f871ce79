import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../../src/navigation/navigationRef';
import {
  buildMessage,
  buildThread,
  buildThreadSummary,
} from '../../../support/builders/messaging';
import { buildPharmacyDetail } from '../../../support/builders/pharmacies';
import { buildErrorResponse, buildPage } from '../../../support/fakeApi';
import { acceptSocket } from '../../../support/phone';
import {
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';

const thread = buildThread();
const params = { pharmacyId: thread.pharmacyId };

const renderThread = handlers =>
  renderApp({
    route: 'Thread',
    params,
    handlers: {
      listThreads: buildPage([buildThreadSummary(thread)]),
      getThread: thread,
      listMessages: buildPage([buildMessage()]),
      ...handlers,
    },
  });

const sendText = async text => {
  await typeText('Write a message', text);
  await pressButton('Send');
};

const emitNotification = ({ adapters }, targetId) =>
  runAndSettle(() =>
    adapters.pushGateway.emitMessage({
      id: targetId,
      kind: 'message_from_pharmacy',
      targetId,
      text: 'You have a new message.',
    }),
  );

it('shows each text as typed', async () => {
  const texts = [
    '👩🏽‍⚕️',
    'مرحبا',
    '<script>',
    '{{name}}',
    '$t(key)',
    'x'.repeat(4000),
  ];

  await renderThread({
    listMessages: buildPage(texts.map(text => buildMessage({ text }))),
  });

  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

it('does not ask for a name when the profiles have not loaded', async () => {
  const error = buildErrorResponse(500, 'internal_error');

  await renderThread({ getHomeSummary: error, listProfiles: error });

  expect(screen.getByLabelText('Write a message')).toBeOnTheScreen();
});

it('opens a thread of 5,000 messages with one page', async () => {
  const messages = Array.from({ length: 20 }, (_value, index) =>
    buildMessage({ sequenceNumber: 5000 - index }),
  );

  const { api } = await renderThread({
    listMessages: buildPage(messages, 'older'),
  });

  expect(api.getRequests('listMessages')).toHaveLength(1);
});

it('retries a failed message with the same id', async () => {
  const { api } = await renderThread();
  await sendText('Is it ready?');

  await pressButton('Retry');

  const [first, second] = api.getRequests('sendMessage');
  expect(second.body).toEqual(first.body);
});

it('shows a message once when only its response was lost', async () => {
  const phone = await renderThread();
  await sendText('Is it ready?');
  phone.api.setHandlers({
    listMessages: buildPage([
      buildMessage(phone.api.getRequests('sendMessage')[0].body),
    ]),
  });

  await runAndSettle(() => acceptSocket(phone));

  expect(screen.getAllByText('Is it ready?')).toHaveLength(1);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

it('keeps a rejected message and says why', async () => {
  await renderThread({
    sendMessage: () => buildErrorResponse(409, 'pharmacy_unavailable'),
  });

  await sendText('Is it ready?');

  expect(screen.getByText('Is it ready?')).toBeOnTheScreen();
  expect(screen.getByText(/doesn’t offer the app/)).toBeOnTheScreen();
});

it('refuses more than 4,000 characters without cutting the text', async () => {
  await renderThread();

  await sendText('x'.repeat(4001));

  expect(screen.getByText('Use 4000 characters at most.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(
    'x'.repeat(4001),
  );
});

it('keeps the draft after leaving the thread', async () => {
  await renderThread();
  await typeText('Write a message', 'Is it');

  await pressButton('Back');
  await runAndSettle(() => navigationRef.navigate('Thread', params));

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Is it');
});

it('keeps text that is typed while a photo is being queued', async () => {
  const { adapters } = await renderThread();
  let resolveRead;
  adapters.temporaryFiles.readBytes = () =>
    new Promise(resolve => {
      resolveRead = resolve;
    });
  await runAndSettle(() =>
    navigationRef.setParams({ image: { uri: 'file:///photo.jpg' } }),
  );
  await typeText('Write a message', 'This box');
  // `pressButton` would await the pending send.
  await runAndSettle(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  });
  await typeText('Write a message', 'This boxThanks');

  await runAndSettle(() => resolveRead(Uint8Array.of(1)));

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Thanks');
});

it('shows a notification only for other threads', async () => {
  const phone = await renderThread();

  await emitNotification(phone, thread.id);
  await emitNotification(phone, 'other-thread');

  expect(phone.adapters.notifier.displayedNotifications).toMatchObject([
    { id: 'other-thread' },
  ]);
});

it('marks a message as read only once the app is in the foreground', async () => {
  const phone = await renderThread();
  await runAndSettle(() => phone.adapters.appState.setState('background'));
  phone.api.setHandlers({
    listMessages: buildPage([buildMessage({ sequenceNumber: 2 })]),
  });
  await runAndSettle(() => acceptSocket(phone));
  expect(phone.api.getRequests('markThreadRead')).toEqual([]);

  await runAndSettle(() => phone.adapters.appState.setState('active'));

  expect(phone.api.getRequests('markThreadRead')).toMatchObject([
    { body: { sequenceNumber: 2 } },
  ]);
});

it('has no composer when the pharmacy does not offer the app', async () => {
  await renderThread({
    getPharmacy: buildPharmacyDetail({ offersApp: false }),
  });

  expect(screen.getByText(/Call them instead/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

it('asks to send notifications after a message', async () => {
  const { adapters } = await renderThread();
  const requestPermission = jest.spyOn(adapters.permissions, 'request');

  await sendText('Is it ready?');

  expect(requestPermission).toHaveBeenCalledWith('notifications');
});
