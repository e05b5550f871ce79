import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../Banner';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';

/** Requests the notification permission, and says what would keep a reminder from arriving on time. */
const ReminderPermissionBanner = () => {
  const { t } = useTranslation('doses');
  const { appState, notifier, permissions } = useAdapters();
  const permission = usePermission('notifications');
  const [isExact, setIsExact] = useState(true);

  useEffect(() => {
    const checkAlarms = () => notifier.canScheduleExactly().then(setIsExact);
    checkAlarms();
    return appState.subscribe(checkAlarms);
  }, [appState, notifier]);

  const renderBanner = (name, openSettings) => (
    <Banner
      tone="warning"
      icon="bell-alert-outline"
      title={t(`${name}.title`)}
      message={t(`${name}.message`)}
      action={{
        label: t('common:actions.openSettings'),
        onPress: () => openSettings(),
      }}
    />
  );

  if (permission && permission !== 'granted') {
    return renderBanner('notificationsOff', permissions.openSettings);
  }
  return isExact ? null : renderBanner('alarmsOff', notifier.openAlarmSettings);
};

export default ReminderPermissionBanner;
