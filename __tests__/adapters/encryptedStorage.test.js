import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { encryptedStorage } from '../../src/adapters/encryptedStorage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  // Under Jest, the library's own function returns an in-memory instance.
  createMMKV: jest.fn(configuration => ({
    ...jest.requireActual('react-native-mmkv').createMMKV(configuration),
    encrypt: jest.fn(),
  })),
  deleteMMKV: jest.fn(),
}));

let accountId;

beforeEach(() => {
  accountId = randomUUID();
});

it('creates a key of the 32 bytes that MMKV accepts', () => {
  expect(Buffer.byteLength(encryptedStorage.createKey())).toBe(32);
});

it('opens an AES-256 instance per account', () => {
  encryptedStorage.open(accountId, 'key');

  expect(createMMKV).toHaveBeenCalledWith({
    id: `account-${accountId}`,
    encryptionKey: 'key',
    encryptionType: 'AES-256',
  });
});

it('reads null after a value is removed', () => {
  const storage = encryptedStorage.open(accountId, 'key');
  storage.setString('drafts', '[]');
  expect(storage.getString('drafts')).toBe('[]');

  storage.remove('drafts');

  expect(storage.getString('drafts')).toBeNull();
});

it('destroys the values without freeing the native instance', () => {
  const storage = encryptedStorage.open(accountId, 'key');
  storage.setString('drafts', '[]');

  encryptedStorage.destroy(accountId);

  expect(storage.getAllNames()).toEqual([]);
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('gives a reopened instance the new key', () => {
  encryptedStorage.open(accountId, 'key');
  encryptedStorage.destroy(accountId);

  encryptedStorage.open(accountId, 'new key');

  const [{ value: instance }] = createMMKV.mock.results;
  expect(instance.encrypt).toHaveBeenCalledWith('new key', 'AES-256');
});
