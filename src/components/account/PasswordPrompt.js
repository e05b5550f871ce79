import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useFormSubmit from '../../hooks/useFormSubmit';
import { showCredentialError } from '../../utils/credentialErrors';
import { currentPasswordRules } from '../../utils/credentialRules';
import Button from '../Button';
import FormPasswordField from '../form/FormPasswordField';
import PasswordErrorBanner from './PasswordErrorBanner';

/** Asks the signed-in user for their password, and shows the API error that `onSubmit(password)` throws. */
const PasswordPrompt = ({ submitLabel, submitVariant, onSubmit }) => {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { password: '' } });

  const submitPassword = async ({ password }) => {
    try {
      await onSubmit(password);
    } catch (error) {
      showCredentialError(form, error, { wrong_password: 'password' });
    }
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    submitPassword,
  );

  return (
    <>
      <PasswordErrorBanner error={submitError} />
      <FormPasswordField
        control={form.control}
        name="password"
        rules={currentPasswordRules}
        label={t('fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant={submitVariant}
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
};

export default PasswordPrompt;
