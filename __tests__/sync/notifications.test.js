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
