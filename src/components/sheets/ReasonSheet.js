import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../utils/toasts';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import FormLimitedTextField from '../form/FormLimitedTextField';
import BottomSheet from './BottomSheet';

/**
 * Asks for the reason of a refusal, with the texts under `keyPrefix` in `namespace`.
 * `onSubmit(reason)` resolves the result of a mutation.
 */
const ReasonSheet = ({
  isVisible,
  namespace,
  keyPrefix,
  commonReasons,
  maxLength,
  onSubmit,
  onClose,
}) => {
  const { t } = useTranslation(namespace, { keyPrefix });
  const { control, handleSubmit, setValue, watch } = useForm({
    defaultValues: { reason: '' },
  });

  const submitReason = handleSubmit(async ({ reason }) => {
    const { error } = await onSubmit(reason.trim());
    if (error) {
      showErrorToast(error);
    } else {
      onClose();
    }
  });

  return (
    <BottomSheet isVisible={isVisible} title={t('title')} onClose={onClose}>
      <AppText color="textMuted">{t('message')}</AppText>
      <ChipGroup
        options={commonReasons.map(key => ({
          value: t(`reasons.${key}.text`),
          label: t(`reasons.${key}.label`),
        }))}
        value={watch('reason')}
        onChange={reason =>
          setValue('reason', reason, { shouldValidate: true })
        }
      />
      <FormLimitedTextField
        control={control}
        name="reason"
        label={t('reason')}
        maxLength={maxLength}
        multiline
        requiredMessage={t('reasonRequired')}
      />
      <Button variant="danger" label={t('confirm')} onPress={submitReason} />
    </BottomSheet>
  );
};

export default ReasonSheet;
