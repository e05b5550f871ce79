import { useTranslation } from 'react-i18next';
import useAnnouncement from '../hooks/useAnnouncement';
import { getErrorMessage, isConnectionError } from '../utils/errors';
import EmptyState from './EmptyState';
import SpotIllustration from './illustrations/SpotIllustration';

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      illustration={
        <SpotIllustration
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tone={isOffline ? 'info' : 'danger'}
        />
      }
      title={t(isOffline ? 'states.connectionErrorTitle' : 'states.errorTitle')}
      message={message}
      action={
        onRetry && {
          label: t('actions.retry'),
          variant: 'secondary',
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
};

export default ErrorState;
