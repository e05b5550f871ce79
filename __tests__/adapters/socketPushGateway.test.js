import { createEmitter } from '../../dev/createEmitter';
import { createSocketPushGateway } from '../../src/adapters/socketPushGateway';

const NOTIFICATION_EVENT = {
  type: 'notification:new',
  notification: { id: '1' },
};

const createSubscribedGateway = () => {
  const events = createEmitter();
  const gateway = createSocketPushGateway({ onEvent: events.subscribe });
  const listener = jest.fn();
  gateway.onMessage(listener);
  return { events, gateway, listener };
};

it('forwards notifications, and no other event, once registered', async () => {
  const { events, gateway, listener } = createSubscribedGateway();
  await gateway.register();

  events.emit({ type: 'prescription:status' });
  events.emit(NOTIFICATION_EVENT);

  expect(listener.mock.calls).toEqual([[{ id: '1' }]]);
});

it('forwards nothing before registration', () => {
  const { events, listener } = createSubscribedGateway();

  events.emit(NOTIFICATION_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
