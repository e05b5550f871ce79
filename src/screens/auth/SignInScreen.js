import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useResendCodeMutation, useSignInMutation } from '../../api/auth';
import Button from '../../components/Button';
import FormPasswordField from '../../components/form/FormPasswordField';
import useAdapters from '../../hooks/useAdapters';
import useFormSubmit from '../../hooks/useFormSubmit';
import { startSession } from '../../sync/session';
import { currentPasswordRules } from '../../utils/credentialRules';
import { getErrorCode } from '../../utils/errors';
import AuthActions from './AuthActions';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';

const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const { device } = useAdapters();
  const dispatch = useDispatch();
  const [signIn] = useSignInMutation();
  const [resendCode] = useResendCodeMutation();
  const form = useForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });

  const submitCredentials = async values => {
    const credentials = { ...values, email: values.email.trim() };
    try {
      const body = { ...credentials, deviceName: device.getName() };
      await dispatch(startSession(await signIn({ body }).unwrap()));
    } catch (error) {
      if (getErrorCode(error) !== 'email_not_verified') {
        throw error;
      }
      // The code that was sent at sign-up may have expired.
      await resendCode({ body: { email: credentials.email } }).unwrap();
      navigation.navigate('VerifyEmail', credentials);
    }
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    submitCredentials,
  );

  return (
    <AuthLayout
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      error={submitError}
    >
      <EmailField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        rules={currentPasswordRules}
        label={t('fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <AuthActions>
        <Button
          label={t('actions.signIn')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={t('actions.forgotPassword')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      </AuthActions>
      <Button
        variant="text"
        style={styles.signUpButton}
        label={t('actions.createAccount')}
        onPress={() =>
          navigation.replace('SignUp', { email: form.getValues('email') })
        }
      />
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  signUpButton: { marginTop: 'auto' },
});

export default SignInScreen;
