import { createEmitter } from '../createEmitter';
import { permissions } from './permissions';

export const bannerChanges = createEmitter();
export const bannerPresses = createEmitter();

export const notifier = {
  displayNotification: async notification => {
    if ((await permissions.check('notifications')) === 'granted') {
      bannerChanges.emit(notification);
    }
  },
  cancelAll: async () => bannerChanges.emit(null),
  onPress: bannerPresses.subscribe,
};
