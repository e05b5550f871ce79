import notifee, { AndroidImportance, EventType } from '@notifee/react-native';

const CHANNEL_ID = 'updates';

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

export const notifier = {
  displayNotification: async ({ id, title, body, channelName, data }) => {
    // Creating an existing channel only renames it, so its name follows the app's language.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  onPress: listener => {
    pressListeners.add(listener);
    notifee
      .getInitialNotification()
      .then(launch => launch && reportPress(launch.notification));
    return () => {
      pressListeners.delete(listener);
    };
  },
};
