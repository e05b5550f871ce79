import { useTranslation } from 'react-i18next';

import { useCancelReservationMutation } from '../../../api/reservations';
import ConfirmButton from '../../../components/ConfirmButton';

const CancelReservationButton = ({ reservationId }) => {
  const { t } = useTranslation('reservations');
  const [cancelReservation] = useCancelReservationMutation();

  return (
    <ConfirmButton
      variant="dangerText"
      label={t('cancel.action')}
      confirmation={{
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
      }}
      onConfirm={() => cancelReservation({ reservationId }).unwrap()}
    />
  );
};

export default CancelReservationButton;
