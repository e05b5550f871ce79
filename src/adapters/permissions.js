import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  RESULTS,
  request,
  requestNotifications,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = Platform.select({
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  },
});

const STATUSES_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

export const permissions = {
  check: async name => {
    const result =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(NATIVE_PERMISSIONS[name]);
    return STATUSES_BY_RESULT[result];
  },
  request: async name => {
    const result =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(NATIVE_PERMISSIONS[name]);
    return STATUSES_BY_RESULT[result];
  },
  openSettings: () => openSettings('application'),
};
