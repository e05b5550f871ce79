import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import Button from '../Button';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Confirms with `message`, then runs `onCancel`, which resolves a mutation's result. */
const CancelAppointmentButton = ({ message, onCancel }) => {
  const { t } = useTranslation('appointments');
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmCancellation = async () => {
    const { error } = await onCancel();
    setIsConfirming(false);
    if (error) {
      showErrorToast(error);
    } else {
      showSuccessToast(t('cancel.success'));
    }
  };

  return (
    <>
      <Button
        variant="dangerText"
        label={t('cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('cancel.title')}
        message={message}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.dismiss')}
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default CancelAppointmentButton;
