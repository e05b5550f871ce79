import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevokeSessionMutation } from '../../../api/account';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import ListRow from '../../../components/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import TextLink from '../../../components/TextLink';
import { formatDayAndTime } from '../../../utils/dates';
import { showSuccessToast } from '../../../utils/toasts';

const DeviceCard = ({ session }) => {
  const { t } = useTranslation('account', { keyPrefix: 'devices' });
  const [revokeSession, revocation] = useRevokeSessionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName ?? t('unknownName');

  const closeSheet = () => {
    setIsConfirming(false);
    revocation.reset();
  };

  const signOutDevice = async () => {
    const { error } = await revokeSession({ sessionId: session.id });
    if (!error) {
      closeSheet();
      showSuccessToast(t('success', { name }));
    }
  };

  return (
    <Card>
      <ListRow
        icon="cellphone"
        tone={session.isCurrent ? 'success' : 'neutral'}
        title={name}
        subtitle={
          session.isCurrent
            ? t('activeNow')
            : t('lastActive', { time: formatDayAndTime(session.lastActiveAt) })
        }
        trailing={
          session.isCurrent ? (
            <Badge tone="success" icon="check-circle" label={t('current')} />
          ) : (
            <TextLink
              color="danger"
              label={t('signOut')}
              accessibilityLabel={t('signOutLabel', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('confirmTitle', { name })}
        message={t('confirmMessage')}
        confirmLabel={t('signOut')}
        onConfirm={signOutDevice}
        onClose={closeSheet}
      >
        <ErrorBanner error={revocation.error} />
      </ConfirmSheet>
    </Card>
  );
};

export default DeviceCard;
