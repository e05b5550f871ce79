import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcher = {
  // Android's FLAG_SECURE also blocks screenshots.
  hideContent: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
};
