import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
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
    ios: { sound: 'default' },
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

it('reports the press that launched the app to the first listener only', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const laterListener = jest.fn();

  const data = await new Promise(resolve => notifier.onPress(resolve));
  notifier.onPress(laterListener);
  await new Promise(setImmediate);

  expect(data).toEqual(notification.data);
  expect(laterListener).not.toHaveBeenCalled();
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

const buildReminders = count =>
  Array.from({ length: count }, (_, index) => ({
    timestamp: Date.now() + (index + 1) * 3_600_000,
    body: 'Text',
  }));

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with alarms %s, schedules a %s alarm', async (setting, alarmType) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting[setting] },
  });
  const reminders = buildReminders(1);

  await notifier.replaceReminders(reminders, 'Rappels');

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: reminders[0].timestamp,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

it('runs a replacement between the cancellation of older reminders and a later `cancelAll`', async () => {
  const calls = [];
  notifee.cancelTriggerNotifications.mockImplementation(async () =>
    calls.push('cancelTriggers'),
  );
  notifee.createTriggerNotification.mockImplementation(async () =>
    calls.push('create'),
  );
  notifee.cancelAllNotifications.mockImplementation(async () =>
    calls.push('cancelAll'),
  );

  await Promise.all([
    notifier.replaceReminders(buildReminders(2), 'Rappels'),
    notifier.cancelAll(),
  ]);

  expect(calls).toEqual(['cancelTriggers', 'create', 'create', 'cancelAll']);
});

it('cannot schedule exactly when the settings cannot be read', async () => {
  notifee.getNotificationSettings.mockRejectedValueOnce(
    new Error('No context'),
  );

  expect(await notifier.canScheduleExactly()).toBe(false);
});
