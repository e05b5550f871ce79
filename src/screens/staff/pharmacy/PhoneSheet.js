import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateStaffPharmacyMutation } from '../../../api/pharmacies';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import FormTextField from '../../../components/form/FormTextField';
import BottomSheet from '../../../components/sheets/BottomSheet';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { showSuccessToast } from '../../../utils/toasts';

/** Closing the sheet keeps what was typed. */
const PhoneSheet = ({ isVisible, phone, onClose }) => {
  const { t } = useTranslation('pharmacies');
  const [updatePharmacy] = useUpdateStaffPharmacyMutation();
  const form = useForm({ values: { phone: phone ?? '' } });

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    async values => {
      await updatePharmacy({ body: { phone: values.phone.trim() } }).unwrap();
      onClose();
      showSuccessToast(t('staff.saved'));
    },
  );
  const isPhoneInvalid = Boolean(submitError?.data?.fields?.phone);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('phone.title')}
      onClose={onClose}
    >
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
    </BottomSheet>
  );
};

export default PhoneSheet;
