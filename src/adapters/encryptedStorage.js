import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

// MMKV takes the key as text of at most 32 bytes, which is 24 bytes in Base64.
const KEY_BYTE_COUNT = 24;

const instancesByAccountId = new Map();

const getStorageId = accountId => `account-${accountId}`;

// `deleteMMKV` frees the native instance, so a later call through it would crash the app.
const getInstance = accountId => {
  if (!instancesByAccountId.has(accountId)) {
    throw new Error(`The storage of account ${accountId} was destroyed`);
  }
  return instancesByAccountId.get(accountId);
};

export const encryptedStorage = {
  createKey: () =>
    fromByteArray(getRandomValues(new Uint8Array(KEY_BYTE_COUNT))),

  open: (accountId, encryptionKey) => {
    instancesByAccountId.set(
      accountId,
      createMMKV({
        id: getStorageId(accountId),
        encryptionKey,
        encryptionType: 'AES-256',
      }),
    );

    return {
      getString: name => getInstance(accountId).getString(name) ?? null,
      setString: (name, value) => getInstance(accountId).set(name, value),
      remove: name => {
        getInstance(accountId).remove(name);
      },
      getAllNames: () => getInstance(accountId).getAllKeys(),
    };
  },

  destroy: accountId => {
    instancesByAccountId.delete(accountId);
    deleteMMKV(getStorageId(accountId));
  },
};
