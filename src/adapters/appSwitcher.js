import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { nanoid } from 'nanoid';
import { Platform } from 'react-native';

import { ignoreError } from '../utils/errors';

const MAX_BLUR_INTENSITY = 1;

// Android's FLAG_SECURE, which also blocks screenshots, belongs to the activity. A change of
// font size or language recreates the activity, and the library ignores a key that it has seen.
const protectWindow = () =>
  Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : preventScreenCaptureAsync(nanoid());

export const appSwitcher = {
  // `LockGate` also covers the screens in the background.
  hideContent: () => protectWindow().catch(ignoreError),
};
