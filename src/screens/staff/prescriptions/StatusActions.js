import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdatePrescriptionStatusMutation } from '../../../api/staffPrescriptions';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import useAdapters from '../../../hooks/useAdapters';
import { showErrorToast } from '../../../utils/toasts';
import RejectSheet from './RejectSheet';

/** The server's `allowedStatuses` decides which buttons exist. */
const StatusActions = ({
  prescription: { id: prescriptionId, allowedStatuses },
}) => {
  const { t } = useTranslation('staffPrescriptions');
  const { haptics } = useAdapters();
  const [updateStatus] = useUpdatePrescriptionStatusMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const canReject = allowedStatuses.includes('rejected');
  const nextStatus = allowedStatuses.find(status => status !== 'rejected');

  const advanceStatus = () =>
    updateStatus({ prescriptionId, body: { status: nextStatus } })
      .unwrap()
      .then(() => haptics.notifySuccess(), showErrorToast);

  return (
    <>
      <ButtonRow>
        {canReject && (
          <Button
            variant="secondary"
            label={t('reject.action')}
            onPress={() => setIsRejecting(true)}
          />
        )}
        <Button
          icon="check"
          label={t(`advance.${nextStatus}`)}
          onPress={advanceStatus}
        />
      </ButtonRow>
      <RejectSheet
        isVisible={isRejecting && canReject}
        prescriptionId={prescriptionId}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
};

export default StatusActions;
