import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { encryptedStorage } from '../../src/adapters/encryptedStorage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  // Under Jest, the library's own function returns an in-memory instance.
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
  deleteMMKV: jest.fn(),
}));

it('creates a key of the 32 bytes that MMKV accepts', () => {
  expect(Buffer.byteLength(encryptedStorage.createKey())).toBe(32);
});

it('opens an AES-256 instance per account', () => {
  encryptedStorage.open('first', 'key');

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'account-first',
    encryptionKey: 'key',
    encryptionType: 'AES-256',
  });
});

it('reads null after a value is removed', () => {
  const storage = encryptedStorage.open('first', 'key');
  storage.setString('drafts', '[]');
  expect(storage.getString('drafts')).toBe('[]');

  storage.remove('drafts');

  expect(storage.getString('drafts')).toBeNull();
});

it('throws instead of using a destroyed native instance', () => {
  const storage = encryptedStorage.open('first', 'key');

  encryptedStorage.destroy('first');

  expect(deleteMMKV).toHaveBeenCalledWith('account-first');
  expect(() => storage.getAllNames()).toThrow('was destroyed');
});
