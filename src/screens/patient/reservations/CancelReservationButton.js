import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelReservationMutation } from '../../../api/reservations';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { showErrorToast } from '../../../utils/toasts';

const CancelReservationButton = ({ reservationId }) => {
  const { t } = useTranslation('reservations');
  const [cancelReservation] = useCancelReservationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmCancellation = async () => {
    await cancelReservation({ reservationId }).unwrap().catch(showErrorToast);
    setIsConfirming(false);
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
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default CancelReservationButton;
