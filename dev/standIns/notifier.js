import { createEmitter } from '../createEmitter';
import { permissions } from './permissions';

export const bannerChanges = createEmitter();
export const bannerPresses = createEmitter();

const POLL_INTERVAL_MS = 1000;

let scheduledReminders = [];

const displayNotification = async notification => {
  if ((await permissions.check('notifications')) === 'granted') {
    bannerChanges.emit(notification);
  }
};

setInterval(() => {
  const now = Date.now();
  scheduledReminders
    .filter(({ timestamp }) => timestamp <= now)
    .forEach(displayNotification);
  scheduledReminders = scheduledReminders.filter(
    ({ timestamp }) => timestamp > now,
  );
}, POLL_INTERVAL_MS);

export const notifier = {
  displayNotification,
  replaceReminders: async reminders => {
    scheduledReminders = reminders;
  },
  canScheduleExactly: async () => true,
  openAlarmSettings: permissions.openSettings,
  cancelAll: async () => {
    scheduledReminders = [];
    bannerChanges.emit(null);
  },
  onPress: bannerPresses.subscribe,
};
