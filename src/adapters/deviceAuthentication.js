import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  STORAGE_TYPE,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'device-authentication';

/** Android prompts on the write and iOS on the read, so the user sees one prompt. */
const accessProtectedEntry = async ({ title, cancelLabel }) => {
  const options = {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
  // A change of the phone's passcode can invalidate the key of the previous entry.
  await resetGenericPassword({ service: SERVICE });
  await setGenericPassword(SERVICE, SERVICE, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  return Boolean(await getGenericPassword(options));
};

export const deviceAuthentication = {
  isAvailable: () => isPasscodeAuthAvailable().catch(() => false),

  authenticateUser: async labels => {
    try {
      return await accessProtectedEntry(labels);
    } catch (error) {
      if (error.code === ERROR_CODE.AUTH_CANCELED) {
        return false;
      }
      throw error;
    }
  },
};
