import { buildNotification } from '../support/builders/notifications';
import { createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';

it.each([
  [1, 'granted'],
  [0, 'blocked'],
])(
  'sends %i acknowledgement when the permission is %s',
  async (expectedCount, status) => {
    const phone = await createPhone();
    phone.adapters.permissions.setStatus('notifications', status);
    await startStore(phone);

    phone.adapters.pushGateway.emitMessage(buildNotification());
    await advanceTime();

    expect(phone.api.getRequests('acknowledgeNotification')).toHaveLength(
      expectedCount,
    );
  },
);

it('leaves a notification that failed to display to the email', async () => {
  const phone = await createPhone();
  phone.adapters.notifier.displayNotification = () =>
    Promise.reject(new Error('No channel'));
  const onMessage = jest.spyOn(phone.adapters.pushGateway, 'onMessage');
  await startStore(phone);
  const [receiveMessage] = onMessage.mock.lastCall;

  await receiveMessage(buildNotification());
  await advanceTime();

  expect(phone.api.getRequests('acknowledgeNotification')).toEqual([]);
});
