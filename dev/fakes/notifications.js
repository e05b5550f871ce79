import { createEmitter } from '../createEmitter';

export const createFakeNotifier = () => {
  const presses = createEmitter();
  const displayedNotifications = [];

  return {
    displayNotification: async notification => {
      displayedNotifications.push(notification);
    },
    cancelAll: async () => {
      displayedNotifications.length = 0;
    },
    onPress: presses.subscribe,
    displayedNotifications,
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
