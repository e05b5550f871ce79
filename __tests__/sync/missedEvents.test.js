import { act, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { buildHomeSummary } from '../support/builders/home';
import { acceptSocket, CONFIG, createPhone } from '../support/phone';
import { runAndSettle } from '../support/renderApp';
import { advanceTime } from '../support/startStore';

const connectAfter = async delayMs => {
  const phone = await createPhone();
  render(<App adapters={phone.adapters} config={CONFIG} />);
  await act(() => advanceTime());
  await act(() => advanceTime(delayMs));
  const countRequests = () => phone.api.getRequests('getHomeSummary').length;
  const countBeforeConnection = countRequests();

  await runAndSettle(() => acceptSocket(phone));

  return { phone, countBeforeConnection, countRequests };
};

it('requests Home once, after the socket, when it connects quickly', async () => {
  const { countBeforeConnection, countRequests } = await connectAfter(300);

  expect([countBeforeConnection, countRequests()]).toEqual([0, 1]);
});

it('requests Home before and after a slow connection', async () => {
  const { countBeforeConnection, countRequests } = await connectAfter(3_000);

  expect([countBeforeConnection, countRequests()]).toEqual([1, 2]);
});

it('requests Home again after a reconnection', async () => {
  const { phone, countRequests } = await connectAfter(300);

  await runAndSettle(() =>
    phone.adapters.WebSocket.instances[0].closeFromServer(),
  );
  await runAndSettle(() => acceptSocket(phone));

  expect(countRequests()).toBe(2);
});

it('shows a change that is announced while an older response is on its way', async () => {
  const { phone } = await connectAfter(300);
  const [socket] = phone.adapters.WebSocket.instances;
  const announceMessage = () =>
    socket.receiveFrame({ type: 'message:new', threadId: 'thread' });
  let sendResponse;
  phone.api.setHandlers({
    getHomeSummary: () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  });
  await runAndSettle(announceMessage);
  phone.api.setHandlers({
    getHomeSummary: buildHomeSummary({ unreadMessageCount: 2 }),
  });

  await runAndSettle(announceMessage);
  await runAndSettle(() =>
    sendResponse(buildHomeSummary({ unreadMessageCount: 1 })),
  );

  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});
