import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import useCountdown from '../../hooks/useCountdown';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';

const RESEND_DELAY_SECONDS = 60;

/** Counts down from when it is mounted, and again after `onResend` resolves. */
const ResendCodeButton = ({ onResend }) => {
  const { t } = useTranslation('auth');
  const [remainingSeconds, restartCountdown] =
    useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  const resendCode = async () => {
    try {
      await onResend();
      restartCountdown();
      showSuccessToast(t('resend.success'));
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? t('resend.countdown', { count: remainingSeconds })
          : t('resend.action')
      }
      disabled={isWaiting}
      onPress={resendCode}
    />
  );
};

export default ResendCodeButton;
