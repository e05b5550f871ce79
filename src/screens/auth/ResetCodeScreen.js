import { useTranslation } from 'react-i18next';
import {
  useCheckResetCodeMutation,
  useRequestPasswordResetMutation,
} from '../../api/auth';
import EmailedCodeForm from './EmailedCodeForm';

const ResetCodeScreen = ({ navigation, route }) => {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [checkResetCode] = useCheckResetCodeMutation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();

  const submitCode = async code => {
    await checkResetCode({ body: { email, code } }).unwrap();
    navigation.navigate('ResetPassword', { email, code });
  };

  return (
    <EmailedCodeForm
      email={email}
      submitLabel={t('common:actions.continue')}
      helpMessage={t('forgot.helpMessage')}
      onSubmit={submitCode}
      onResend={() => requestPasswordReset({ body: { email } }).unwrap()}
    />
  );
};

export default ResetCodeScreen;
