import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useResendCodeMutation, useVerifyEmailMutation } from '../../api/auth';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormCodeInput from '../../components/form/FormCodeInput';
import useAdapters from '../../hooks/useAdapters';
import useFormSubmit from '../../hooks/useFormSubmit';
import { startSession } from '../../sync/session';
import { CODE_LENGTH, codeRules } from '../../utils/credentialRules';
import { getErrorCode, getErrorMessage } from '../../utils/errors';
import AuthActions from './AuthActions';
import AuthLayout from './AuthLayout';
import ResendCodeButton from './ResendCodeButton';

const VerifyEmailScreen = ({ navigation, route }) => {
  const { email, password } = route.params;
  const { t } = useTranslation('auth');
  const { device } = useAdapters();
  const dispatch = useDispatch();
  const [verifyEmail] = useVerifyEmailMutation();
  const [resendCode] = useResendCodeMutation();
  const form = useForm({ defaultValues: { code: '' } });

  const submitCode = async ({ code }) => {
    try {
      const body = { email, password, code, deviceName: device.getName() };
      await dispatch(startSession(await verifyEmail({ body }).unwrap()));
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_code') {
        throw error;
      }
      form.setError(
        'code',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  };

  const requestNewCode = async () => {
    await resendCode({ body: { email } }).unwrap();
    form.reset();
  };

  const openSignIn = () =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }],
    });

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
          label={t('verify.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <ResendCodeButton onResend={requestNewCode} />
      </AuthActions>
      <Banner
        tone="neutral"
        icon="email-search-outline"
        title={t('verify.helpTitle')}
        message={t('verify.helpMessage')}
        action={{ label: t('actions.signIn'), onPress: openSignIn }}
      />
    </AuthLayout>
  );
};

export default VerifyEmailScreen;
