import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from '../../src/adapters/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-authentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('stores an item on this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service: 'session' });

  await keychain.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'this-device-only',
    storage: 'no-authentication',
  });
});

it('rejects when the item was not stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setItem('session', 'token')).rejects.toThrow(
    'did not store',
  );
});

it.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('reads the credentials %j as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await keychain.getItem('session')).toBe(expected);
});
