import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResetPasswordMutation } from '../../api/auth';
import NewPasswordField from '../../components/account/NewPasswordField';
import Button from '../../components/Button';
import useFormSubmit from '../../hooks/useFormSubmit';
import { showCredentialError } from '../../utils/credentialErrors';
import { getErrorCode } from '../../utils/errors';
import AuthActions from './AuthActions';
import AuthLayout from './AuthLayout';

const ResetPasswordScreen = ({ navigation, route }) => {
  const { email, code } = route.params;
  const { t } = useTranslation('auth');
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({ defaultValues: { password: '' } });

  const savePassword = async ({ password }) => {
    try {
      await resetPassword({ body: { email, code, password } }).unwrap();
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Welcome' },
          { name: 'ResetComplete', params: { email } },
        ],
      });
    } catch (error) {
      showCredentialError(form, error, { common_password: 'password' });
    }
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    savePassword,
  );

  return (
    <AuthLayout
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}
      error={submitError}
    >
      <NewPasswordField
        control={form.control}
        name="password"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <AuthActions>
        <Button
          label={t('reset.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        {getErrorCode(submitError) === 'invalid_code' && (
          <Button
            variant="text"
            label={t('reset.backToCode')}
            onPress={navigation.goBack}
          />
        )}
      </AuthActions>
    </AuthLayout>
  );
};

export default ResetPasswordScreen;
