import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { ignoreError } from '../utils/errors';
import { showErrorToast } from '../utils/toasts';

const UPDATES_CHANNEL_ID = 'updates';
const REMINDERS_CHANNEL_ID = 'reminders';
// Notifee refuses a timestamp that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2_000;

// Without `sound`, iOS delivers a notification silently.
const IOS_OPTIONS = { sound: 'default' };

const pressListeners = new Set();

const reportPress = notification =>
  pressListeners.forEach(listener => listener(notification.data));

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
};

// Notifee requires its background handler at start-up, outside any component.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

/** Resolves a notification's `android` options. An existing channel is renamed, so it follows the app's language. */
const prepareChannel = async (id, name) => {
  await notifee.createChannel({ id, name, importance: AndroidImportance.HIGH });
  return {
    channelId: id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
};

// Notifee reports `ENABLED` on iOS and before Android 12.
const canScheduleExactly = () =>
  notifee.getNotificationSettings().then(
    ({ android }) => android.alarm === AndroidNotificationSetting.ENABLED,
    () => false,
  );

const replaceReminders = async (reminders, channelName) => {
  const android = await prepareChannel(REMINDERS_CHANNEL_ID, channelName);
  const type = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.cancelTriggerNotifications();
  for (const { timestamp, ...content } of reminders) {
    await notifee.createTriggerNotification(
      { ...content, android, ios: IOS_OPTIONS },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestamp, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: { type },
      },
    );
  }
};

let isLaunchPressReported = false;

/** Android keeps the launch intent, whose press must not reach the listener of a later session. */
const reportLaunchPress = async () => {
  const launch = await notifee.getInitialNotification();
  if (launch && !isLaunchPressReported) {
    isLaunchPressReported = true;
    reportPress(launch.notification);
  }
};

let lastOperation = Promise.resolve();

/** A replacement takes many native calls, which must not interleave with the next one or a sign-out. */
const enqueueOperation = operation => {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
};

export const notifier = {
  displayNotification: async ({ channelName, ...content }) => {
    const android = await prepareChannel(UPDATES_CHANNEL_ID, channelName);
    await notifee.displayNotification({
      ...content,
      android,
      ios: IOS_OPTIONS,
    });
  },

  replaceReminders: (reminders, channelName) =>
    enqueueOperation(() => replaceReminders(reminders, channelName)),

  canScheduleExactly,

  openAlarmSettings: () =>
    notifee.openAlarmPermissionSettings().catch(showErrorToast),

  cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),

  onPress: listener => {
    pressListeners.add(listener);
    reportLaunchPress().catch(ignoreError);
    return () => {
      pressListeners.delete(listener);
    };
  },
};
