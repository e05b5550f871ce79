import notifee, { EventType } from '@notifee/react-native';
import { notifier } from '../../src/adapters/notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const [reportBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
const [reportForegroundEvent] = notifee.onForegroundEvent.mock.lastCall;
const notification = { data: { kind: 'prescription_status', targetId: '1' } };

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('displays a notification in a channel named `channelName`', async () => {
  await notifier.displayNotification({
    id: '1',
    body: 'Text',
    channelName: 'Suivi',
    data: notification.data,
  });

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel.name).toBe('Suivi');
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    body: 'Text',
    data: notification.data,
    android: { channelId: channel.id },
  });
});

it.each([
  ['foreground', reportForegroundEvent],
  ['background', reportBackgroundEvent],
])(
  'reports presses, and no other event, in the %s',
  async (_state, reportEvent) => {
    const listener = jest.fn();
    notifier.onPress(listener);

    await reportEvent({ type: EventType.DISMISSED, detail: { notification } });
    await reportEvent({ type: EventType.PRESS, detail: { notification } });

    expect(listener.mock.calls).toEqual([[notification.data]]);
  },
);

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  const data = await new Promise(resolve => notifier.onPress(resolve));

  expect(data).toEqual(notification.data);
});

it('reports no press after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = notifier.onPress(listener);

  unsubscribe();
  await reportForegroundEvent({
    type: EventType.PRESS,
    detail: { notification },
  });

  expect(listener).not.toHaveBeenCalled();
});
