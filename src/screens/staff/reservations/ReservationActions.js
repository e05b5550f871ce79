import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateReservationStatusMutation } from '../../../api/reservations';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ReasonSheet from '../../../components/sheets/ReasonSheet';
import useAdapters from '../../../hooks/useAdapters';
import { showErrorToast } from '../../../utils/toasts';

const COMMON_REASONS = ['unavailable', 'damaged', 'requested'];
const MAX_REASON_LENGTH = 500;

const ReservationActions = ({ reservation }) => {
  const { t } = useTranslation('reservations');
  const { haptics } = useAdapters();
  const [updateStatus] = useUpdateReservationStatusMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const nextStatus = reservation.allowedStatuses.find(
    status => status !== 'cancelled',
  );

  const submitStatus = body =>
    updateStatus({ reservationId: reservation.id, body });

  const advanceStatus = () =>
    submitStatus({ status: nextStatus })
      .unwrap()
      .then(() => haptics.notifySuccess(), showErrorToast);

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={() => setIsCancelling(true)}
        />
        <Button
          icon="check"
          label={t(`advance.${nextStatus}`)}
          onPress={advanceStatus}
        />
      </ButtonRow>
      <ReasonSheet
        isVisible={isCancelling}
        namespace="reservations"
        keyPrefix="staffCancel"
        commonReasons={COMMON_REASONS}
        maxLength={MAX_REASON_LENGTH}
        onSubmit={cancelReason =>
          submitStatus({ status: 'cancelled', cancelReason })
        }
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
};

export default ReservationActions;
