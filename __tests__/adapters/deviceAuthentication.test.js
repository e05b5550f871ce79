import {
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';
import { deviceAuthentication } from '../../src/adapters/deviceAuthentication';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {},
  ERROR_CODE: { AUTH_CANCELED: 'cancelled', BIOMETRIC_LOCKOUT: 'lockout' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const authenticateUser = () =>
  deviceAuthentication.authenticateUser({
    title: 'Unlock',
    cancelLabel: 'Cancel',
  });

it('succeeds by reading an entry that needs biometrics or the passcode', async () => {
  getGenericPassword.mockResolvedValue({ password: 'value' });

  expect(await authenticateUser()).toBe(true);
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    service: getGenericPassword.mock.lastCall[0].service,
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
  });
});

it('resolves false when the prompt is cancelled', async () => {
  getGenericPassword.mockRejectedValue({ code: ERROR_CODE.AUTH_CANCELED });

  expect(await authenticateUser()).toBe(false);
});

it('rejects on any other failure', async () => {
  const error = { code: ERROR_CODE.BIOMETRIC_LOCKOUT };
  getGenericPassword.mockRejectedValue(error);

  await expect(authenticateUser()).rejects.toBe(error);
});

it('is unavailable when the check fails', async () => {
  isPasscodeAuthAvailable.mockRejectedValue(new Error('Keystore failure'));

  expect(await deviceAuthentication.isAvailable()).toBe(false);
});
