import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordResetMutation } from '../../api/auth';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useFormSubmit from '../../hooks/useFormSubmit';
import { showCredentialError } from '../../utils/credentialErrors';
import AuthActions from './AuthActions';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });

  const requestCode = async values => {
    const email = values.email.trim();
    try {
      await requestPasswordReset({ body: { email } }).unwrap();
      navigation.navigate('ResetCode', { email });
    } catch (error) {
      showCredentialError(form, error, { invalid_email: 'email' });
    }
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    requestCode,
  );

  return (
    <AuthLayout
      title={t('forgot.title')}
      subtitle={t('forgot.subtitle')}
      error={submitError}
    >
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <AuthActions>
        <Button
          label={t('forgot.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </AuthActions>
      <Banner
        tone="neutral"
        icon="storefront-outline"
        title={t('forgot.staffTitle')}
        message={t('forgot.staffMessage')}
      />
    </AuthLayout>
  );
};

export default ForgotPasswordScreen;
