import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCountUnreadNotificationsQuery } from '../../api/notifications';
import IconButton from '../IconButton';

const NotificationBell = () => {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { data } = useCountUnreadNotificationsQuery();

  return (
    <IconButton
      icon="bell-outline"
      label={t('title')}
      badgeCount={data?.count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
