import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUpMutation } from '../../api/auth';
import NewPasswordField from '../../components/account/NewPasswordField';
import Button from '../../components/Button';
import DiscardGuard from '../../components/sheets/DiscardGuard';
import useFormSubmit from '../../hooks/useFormSubmit';
import { showCredentialError } from '../../utils/credentialErrors';
import AuthActions from './AuthActions';
import AuthLayout from './AuthLayout';
import ConsentFields from './ConsentFields';
import EmailField from './EmailField';

const SignUpScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation('auth');
  const [signUp] = useSignUpMutation();
  const form = useForm({
    defaultValues: {
      email: route.params?.email ?? '',
      password: '',
      acceptsTerms: false,
      acceptsHealthDataProcessing: false,
    },
  });

  const createAccount = async values => {
    const email = values.email.trim();
    try {
      await signUp({
        body: { ...values, email, language: i18n.resolvedLanguage },
      }).unwrap();
      navigation.navigate('VerifyEmail', { email, password: values.password });
    } catch (error) {
      showCredentialError(form, error, {
        invalid_email: 'email',
        common_password: 'password',
      });
    }
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    createAccount,
  );

  return (
    <AuthLayout
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      error={submitError}
    >
      <EmailField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
      />
      <ConsentFields control={form.control} />
      <AuthActions>
        <Button
          label={t('signUp.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={t('actions.useExistingAccount')}
          onPress={() =>
            navigation.replace('SignIn', { email: form.getValues('email') })
          }
        />
      </AuthActions>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </AuthLayout>
  );
};

export default SignUpScreen;
