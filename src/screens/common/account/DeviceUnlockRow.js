import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useCheckPasswordMutation } from '../../../api/account';
import PasswordPromptSheet from '../../../components/account/PasswordPromptSheet';
import SwitchRow from '../../../components/form/SwitchRow';
import useAdapters from '../../../hooks/useAdapters';
import {
  selectIsDeviceUnlockEnabled,
  setDeviceUnlock,
} from '../../../sync/deviceUnlock';
import { showInfoToast } from '../../../utils/toasts';

/** Switching on needs the password, or anyone who shares the phone could give themselves access. */
const DeviceUnlockRow = ({ userId }) => {
  const { t } = useTranslation('account', { keyPrefix: 'deviceUnlock' });
  const { deviceAuthentication } = useAdapters();
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsDeviceUnlockEnabled);
  const [checkPassword] = useCheckPasswordMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const toggleDeviceUnlock = async () => {
    if (isEnabled) {
      await dispatch(setDeviceUnlock(userId, false));
    } else if (await deviceAuthentication.isAvailable()) {
      setIsConfirming(true);
    } else {
      showInfoToast(t('unavailable'));
    }
  };

  const enableDeviceUnlock = async password => {
    await checkPassword({ body: { password } }).unwrap();
    await dispatch(setDeviceUnlock(userId, true));
    setIsConfirming(false);
  };

  return (
    <>
      <SwitchRow
        icon="fingerprint"
        tone="success"
        title={t('title')}
        subtitle={t('subtitle')}
        value={isEnabled}
        onChange={toggleDeviceUnlock}
      />
      <PasswordPromptSheet
        isVisible={isConfirming}
        title={t('title')}
        message={t('warning')}
        submitLabel={t('enable')}
        onSubmit={enableDeviceUnlock}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeviceUnlockRow;
