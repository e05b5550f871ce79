import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
  notifyImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
