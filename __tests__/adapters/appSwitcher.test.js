import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcher } from '../../src/adapters/appSwitcher';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

it("calls only this platform's protection", () => {
  appSwitcher.hideContent();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});
