import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useResendCodeMutation, useVerifyEmailMutation } from '../../api/auth';
import useAdapters from '../../hooks/useAdapters';
import { startSession } from '../../sync/session';
import EmailedCodeForm from './EmailedCodeForm';

const VerifyEmailScreen = ({ navigation, route }) => {
  const { email, password } = route.params;
  const { t } = useTranslation('auth');
  const { device } = useAdapters();
  const dispatch = useDispatch();
  const [verifyEmail] = useVerifyEmailMutation();
  const [resendCode] = useResendCodeMutation();

  const submitCode = async code => {
    const body = { email, password, code, deviceName: device.getName() };
    await dispatch(startSession(await verifyEmail({ body }).unwrap()));
  };

  const openSignIn = () =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }],
    });

  return (
    <EmailedCodeForm
      email={email}
      submitLabel={t('verify.submit')}
      helpMessage={t('verify.helpMessage')}
      helpAction={{ label: t('actions.signIn'), onPress: openSignIn }}
      onSubmit={submitCode}
      onResend={() => resendCode({ body: { email } }).unwrap()}
    />
  );
};

export default VerifyEmailScreen;
