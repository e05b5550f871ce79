import { useTranslation } from 'react-i18next';

import {
  NOTIFICATIONS_RECORD_KEY,
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  usePageNotificationsInfiniteQuery,
} from '../../../api/notifications';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import useOfflineQuery from '../../../hooks/useOfflineQuery';
import { showErrorToast } from '../../../utils/toasts';
import NotificationCard from './NotificationCard';

const renderCard = ({ item }) => <NotificationCard notification={item} />;

const NotificationsScreen = ({ navigation }) => {
  const { t } = useTranslation('notifications');
  const query = useOfflineQuery(
    usePageNotificationsInfiniteQuery({}),
    NOTIFICATIONS_RECORD_KEY,
  );
  const { data: unread } = useCountUnreadNotificationsQuery();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderCard}
        header={
          <>
            <OfflineNotice query={query} />
            {unread?.count > 0 && (
              <SectionHeader
                title={t('unreadCount', { count: unread.count })}
                action={{
                  label: t('markAllRead'),
                  onPress: () => markAllRead().unwrap().catch(showErrorToast),
                }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="bell-outline" />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
