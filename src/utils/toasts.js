import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errors';

const VISIBILITY_MS = { success: 3500, info: 4000, error: 6000 };

const showToast = (type, message) => {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = message => showToast('success', message);

export const showInfoToast = message => showToast('info', message);

export const showErrorToast = errorOrMessage =>
  showToast(
    'error',
    typeof errorOrMessage === 'string'
      ? errorOrMessage
      : getErrorMessage(errorOrMessage),
  );
