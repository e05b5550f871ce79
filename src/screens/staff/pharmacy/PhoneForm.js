import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateStaffPharmacyMutation } from '../../../api/pharmacies';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import FormTextField from '../../../components/form/FormTextField';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { showSuccessToast } from '../../../utils/toasts';

const PhoneForm = ({ phone, onSaved }) => {
  const { t } = useTranslation('pharmacies');
  const [updatePharmacy] = useUpdateStaffPharmacyMutation();
  const form = useForm({ defaultValues: { phone: phone ?? '' } });

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    async values => {
      await updatePharmacy({ body: { phone: values.phone.trim() } }).unwrap();
      onSaved();
      showSuccessToast(t('staff.saved'));
    },
  );
  const isPhoneInvalid = Boolean(submitError?.data?.fields?.phone);

  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone.field')}
        hint={t('phone.hint')}
        error={isPhoneInvalid ? t('phone.invalid') : undefined}
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={isPhoneInvalid ? null : submitError} />
      <Button
        label={t('common:actions.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
};

export default PhoneForm;
