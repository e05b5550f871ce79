import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

// MMKV takes the key as text of at most 32 bytes, which is 24 bytes in Base64.
const KEY_BYTE_COUNT = 24;
const ENCRYPTION_TYPE = 'AES-256';

// A native instance lasts as long as the process: the library's AppState listeners keep calling it.
const instancesByAccountId = new Map();

const getStorageId = accountId => `account-${accountId}`;

const openInstance = (accountId, encryptionKey) => {
  const existingInstance = instancesByAccountId.get(accountId);
  if (existingInstance) {
    // It still has the key of the previous session. An unchanged key has no effect.
    existingInstance.encrypt(encryptionKey, ENCRYPTION_TYPE);
    return existingInstance;
  }

  const instance = createMMKV({
    id: getStorageId(accountId),
    encryptionKey,
    encryptionType: ENCRYPTION_TYPE,
  });
  instancesByAccountId.set(accountId, instance);
  return instance;
};

export const encryptedStorage = {
  createKey: () =>
    fromByteArray(getRandomValues(new Uint8Array(KEY_BYTE_COUNT))),

  open: (accountId, encryptionKey) => {
    const instance = openInstance(accountId, encryptionKey);

    return {
      getString: name => instance.getString(name) ?? null,
      setString: (name, value) => instance.set(name, value),
      remove: name => {
        instance.remove(name);
      },
      getAllNames: () => instance.getAllKeys(),
    };
  },

  // `deleteMMKV` would free the instance, and the next return to the foreground would crash the app.
  destroy: accountId => instancesByAccountId.get(accountId)?.clearAll(),
};
