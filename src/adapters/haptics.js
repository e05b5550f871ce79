import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

import { ignoreError } from '../utils/errors';

// No caller awaits the feedback, and an action succeeds without it.
export const haptics = {
  notifySuccess: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  notifyImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
};
