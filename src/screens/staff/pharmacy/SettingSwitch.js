import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateStaffPharmacyMutation } from '../../../api/pharmacies';
import SwitchRow from '../../../components/form/SwitchRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { showErrorToast } from '../../../utils/toasts';

/** Switches the pharmacy's boolean field `name`. Switching it off asks first. */
const SettingSwitch = ({ name, value }) => {
  const { t } = useTranslation('pharmacies');
  const [updatePharmacy, { isLoading }] = useUpdateStaffPharmacyMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const saveValue = async isEnabled => {
    await updatePharmacy({ body: { [name]: isEnabled } })
      .unwrap()
      .catch(showErrorToast);
    setIsConfirming(false);
  };

  return (
    <>
      <SwitchRow
        title={t(`settings.${name}.title`)}
        subtitle={t(`settings.${name}.${value ? 'on' : 'off'}`)}
        value={value}
        disabled={isLoading}
        onChange={isEnabled =>
          isEnabled ? saveValue(true) : setIsConfirming(true)
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`settings.${name}.confirmTitle`)}
        message={t(`settings.${name}.confirmMessage`)}
        confirmLabel={t('settings.turnOff')}
        isDestructive
        onConfirm={() => saveValue(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SettingSwitch;
