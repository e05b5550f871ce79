import { useTranslation } from 'react-i18next';

import { useCancelPrescriptionMutation } from '../../../api/prescriptions';
import ConfirmButton from '../../../components/ConfirmButton';

const CancelButton = ({ prescriptionId }) => {
  const { t } = useTranslation('prescriptions');
  const [cancelPrescription] = useCancelPrescriptionMutation();

  return (
    <ConfirmButton
      variant="secondary"
      label={t('cancel.action')}
      confirmation={{
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.dismiss'),
      }}
      onConfirm={() => cancelPrescription({ prescriptionId }).unwrap()}
    />
  );
};

export default CancelButton;
