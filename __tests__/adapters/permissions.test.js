import { Platform } from 'react-native';
import {
  check,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';
import Toast from 'react-native-toast-message';
import { permissions } from '../../src/adapters/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the result %s to %s', async (result, expected) => {
  check.mockResolvedValue(result);

  expect(await permissions.check('camera')).toBe(expected);
});

it.each([
  [
    'camera',
    Platform.select({
      ios: 'ios.permission.CAMERA',
      android: 'android.permission.CAMERA',
    }),
  ],
  [
    'location',
    Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }),
  ],
])('requests %s as %s', async (name, expected) => {
  await permissions.request(name);

  expect(request).toHaveBeenCalledWith(expected);
});

it('requests notifications through their own call', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await permissions.request('notifications')).toBe('blocked');
});

it.each([
  ['check', 'camera', check],
  ['request', 'camera', request],
  ['request', 'notifications', requestNotifications],
])(
  'a failed %s of %s resolves denied',
  async (methodName, name, nativeFunction) => {
    nativeFunction.mockRejectedValueOnce(new Error('No activity'));

    expect(await permissions[methodName](name)).toBe('denied');
  },
);

it('shows an error when the settings do not open', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  openSettings.mockRejectedValueOnce(new Error('No activity'));

  await permissions.openSettings();

  expect(showToast.mock.calls).toMatchObject([[{ type: 'error' }]]);
});
