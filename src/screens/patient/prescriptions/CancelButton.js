import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelPrescriptionMutation } from '../../../api/prescriptions';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { showErrorToast } from '../../../utils/toasts';

const CancelButton = ({ prescriptionId }) => {
  const { t } = useTranslation('prescriptions');
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelPrescription] = useCancelPrescriptionMutation();

  const submitCancellation = async () => {
    const { error } = await cancelPrescription({ prescriptionId });
    setIsConfirming(false);
    if (error) {
      showErrorToast(error);
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        label={t('cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.dismiss')}
        onConfirm={submitCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default CancelButton;
