import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdatePrescriptionStatusMutation } from '../../../api/staffPrescriptions';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import FormTextField from '../../../components/form/FormTextField';
import BottomSheet from '../../../components/sheets/BottomSheet';
import { MAX_REJECT_REASON_LENGTH } from '../../../utils/prescriptions';
import { showErrorToast } from '../../../utils/toasts';

const COMMON_REASONS = ['unreadable', 'incomplete', 'expired', 'unavailable'];

const RejectSheet = ({ isVisible, prescriptionId, onClose }) => {
  const { t } = useTranslation('staffPrescriptions');
  const [updateStatus] = useUpdatePrescriptionStatusMutation();
  const { control, handleSubmit, setValue, watch } = useForm({
    defaultValues: { reason: '' },
  });

  const submitRejection = handleSubmit(async ({ reason }) => {
    const { error } = await updateStatus({
      prescriptionId,
      body: { status: 'rejected', rejectReason: reason.trim() },
    });
    if (error) {
      showErrorToast(error);
    } else {
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('reject.title')}
      onClose={onClose}
    >
      <AppText color="textMuted">{t('reject.message')}</AppText>
      <ChipGroup
        options={COMMON_REASONS.map(key => ({
          value: t(`reject.reasons.${key}.text`),
          label: t(`reject.reasons.${key}.label`),
        }))}
        value={watch('reason')}
        onChange={reason =>
          setValue('reason', reason, { shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('reject.reason')}
        maxLength={MAX_REJECT_REASON_LENGTH}
        multiline
        rules={{
          validate: reason =>
            reason.trim() !== '' || t('reject.reasonRequired'),
        }}
      />
      <Button
        variant="danger"
        label={t('reject.confirm')}
        onPress={submitRejection}
      />
    </BottomSheet>
  );
};

export default RejectSheet;
