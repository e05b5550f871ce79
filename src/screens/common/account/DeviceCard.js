import { useTranslation } from 'react-i18next';

import { useRevokeSessionMutation } from '../../../api/account';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ConfirmButton from '../../../components/ConfirmButton';
import ListRow from '../../../components/ListRow';
import TextLink from '../../../components/TextLink';
import { formatDayAndTime } from '../../../utils/dates';
import { showSuccessToast } from '../../../utils/toasts';

const DeviceCard = ({ session }) => {
  const { t } = useTranslation('account', { keyPrefix: 'devices' });
  const [revokeSession] = useRevokeSessionMutation();
  const name = session.deviceName ?? t('unknownName');

  const signOutDevice = async () => {
    await revokeSession({ sessionId: session.id }).unwrap();
    showSuccessToast(t('success', { name }));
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
            <ConfirmButton
              Trigger={TextLink}
              color="danger"
              label={t('signOut')}
              accessibilityLabel={t('signOutLabel', { name })}
              confirmation={{
                title: t('confirmTitle', { name }),
                message: t('confirmMessage'),
                confirmLabel: t('signOut'),
              }}
              onConfirm={signOutDevice}
            />
          )
        }
      />
    </Card>
  );
};

export default DeviceCard;
