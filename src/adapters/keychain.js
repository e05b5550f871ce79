import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  STORAGE_TYPE,
  setGenericPassword,
} from 'react-native-keychain';

export const keychain = {
  getItem: async key => {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable while the screen is locked, so an upload in the background can refresh its session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item ${key}`);
    }
  },
  removeItem: async key => {
    await resetGenericPassword({ service: key });
  },
};
