import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../utils/toasts';
import ConfirmButton from '../ConfirmButton';

/** Confirms with `message`, then runs `onCancel`, which starts a mutation and returns its request. */
const CancelAppointmentButton = ({ message, onCancel }) => {
  const { t } = useTranslation('appointments');

  const submitCancellation = async () => {
    await onCancel().unwrap();
    showSuccessToast(t('cancel.success'));
  };

  return (
    <ConfirmButton
      variant="dangerText"
      label={t('cancel.action')}
      confirmation={{
        title: t('cancel.title'),
        message,
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.dismiss'),
      }}
      onConfirm={submitCancellation}
    />
  );
};

export default CancelAppointmentButton;
