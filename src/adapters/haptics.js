import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

// No caller awaits the feedback, and an action succeeds without it.
const ignoreError = () => {};

export const haptics = {
  notifySuccess: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  notifyImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
};
