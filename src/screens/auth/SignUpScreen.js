import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUpMutation } from '../../api/auth';
import Button from '../../components/Button';
import FormPasswordField from '../../components/form/FormPasswordField';
import DiscardGuard from '../../components/sheets/DiscardGuard';
import useFormSubmit from '../../hooks/useFormSubmit';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordRules,
} from '../../utils/credentialRules';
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
      // The server's address parser is stricter than `emailRules`.
      if (!error.data?.fields?.email) {
        throw error;
      }
      form.setError(
        'email',
        { message: t('common:validation.emailInvalid') },
        { shouldFocus: true },
      );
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
      <FormPasswordField
        control={form.control}
        name="password"
        rules={newPasswordRules}
        label={t('fields.password')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        enterKeyHint="done"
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
