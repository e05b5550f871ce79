import useCountdown from '../../hooks/useCountdown';
import { getErrorCode } from '../../utils/errors';
import ErrorBanner from '../ErrorBanner';

const LockoutBanner = ({ error: { data } }) => {
  const [retryAfterSeconds] = useCountdown(data.details.retryAfterSeconds);

  return retryAfterSeconds > 0 ? (
    <ErrorBanner
      error={{ data: { ...data, details: { retryAfterSeconds } } }}
    />
  ) : null;
};

/** An ErrorBanner that counts a lockout down, and disappears when it ends. */
const PasswordErrorBanner = ({ error }) =>
  getErrorCode(error) === 'account_locked' ? (
    <LockoutBanner error={error} />
  ) : (
    <ErrorBanner error={error} />
  );

export default PasswordErrorBanner;
