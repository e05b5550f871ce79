import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormCodeInput from '../../components/form/FormCodeInput';
import useFormSubmit from '../../hooks/useFormSubmit';
import { showCredentialError } from '../../utils/credentialErrors';
import { CODE_LENGTH, codeRules } from '../../utils/credentialRules';
import AuthActions from './AuthActions';
import AuthLayout from './AuthLayout';
import ResendCodeButton from './ResendCodeButton';

/** Asks for the code sent to `email`, and shows the API errors that `onSubmit(code)` and `onResend` throw. */
const EmailedCodeForm = ({
  email,
  submitLabel,
  helpMessage,
  helpAction,
  onSubmit,
  onResend,
}) => {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { code: '' } });

  const submitCode = async ({ code }) => {
    try {
      await onSubmit(code);
    } catch (error) {
      showCredentialError(form, error, { invalid_code: 'code' });
    }
  };

  const requestNewCode = async () => {
    await onResend();
    form.reset();
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    submitCode,
  );

  return (
    <AuthLayout
      title={t('verify.title')}
      subtitle={
        <>
          {t('verify.subtitle', { count: CODE_LENGTH })}
          {'\n'}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
      error={submitError}
    >
      <FormCodeInput
        control={form.control}
        name="code"
        rules={codeRules}
        label={t('fields.code')}
        hint={t('fields.codeHint')}
        autoFocus
        onComplete={submitForm}
      />
      <AuthActions>
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <ResendCodeButton onResend={requestNewCode} />
      </AuthActions>
      <Banner
        tone="neutral"
        icon="email-search-outline"
        title={t('verify.helpTitle')}
        message={helpMessage}
        action={helpAction}
      />
    </AuthLayout>
  );
};

export default EmailedCodeForm;
