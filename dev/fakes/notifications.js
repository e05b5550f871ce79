import { createEmitter } from '../createEmitter';

export const createFakeNotifier = () => {
  const presses = createEmitter();
  const displayedNotifications = [];
  let scheduledReminders = [];

  return {
    displayNotification: async notification => {
      displayedNotifications.push(notification);
    },
    replaceReminders: async reminders => {
      scheduledReminders = reminders;
    },
    canScheduleExactly: async () => true,
    openAlarmSettings: async () => {},
    cancelAll: async () => {
      scheduledReminders = [];
      displayedNotifications.length = 0;
    },
    onPress: presses.subscribe,
    displayedNotifications,
    getScheduledReminders: () => scheduledReminders,
    pressNotification: presses.emit,
  };
};

export const createFakePushGateway = () => {
  const messages = createEmitter();
  let isRegistered = false;

  return {
    register: async () => {
      isRegistered = true;
    },
    onMessage: messages.subscribe,
    emitMessage: notification => {
      if (isRegistered) {
        messages.emit(notification);
      }
    },
  };
};
