import { Linking } from 'react-native';

import i18n from '../i18n';
import { showErrorToast } from './toasts';

/** Opens the dialler, or shows `phoneNumber` on a device that has none. */
export const callPhoneNumber = phoneNumber =>
  Linking.openURL(`tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`).catch(() =>
    showErrorToast(i18n.t('pharmacies:call.failed', { phoneNumber })),
  );
