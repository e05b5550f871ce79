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

import { showErrorToast } from '../utils/toasts';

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

const checkPermission = async name =>
  name === 'notifications'
    ? (await checkNotifications()).status
    : check(NATIVE_PERMISSIONS[name]);

const requestPermission = async name =>
  name === 'notifications'
    ? (await requestNotifications(['alert', 'sound'])).status
    : request(NATIVE_PERMISSIONS[name]);

const convertToStatus = resultPromise =>
  resultPromise.then(
    result => STATUSES_BY_RESULT[result],
    () => 'denied',
  );

export const permissions = {
  check: name => convertToStatus(checkPermission(name)),
  request: name => convertToStatus(requestPermission(name)),
  openSettings: () => openSettings('application').catch(showErrorToast),
};
