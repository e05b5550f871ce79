import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '../../../api/notifications';
import Banner from '../../../components/Banner';
import SwitchRow from '../../../components/form/SwitchRow';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useAdapters from '../../../hooks/useAdapters';
import usePermission from '../../../hooks/usePermission';
import { selectUser } from '../../../redux/slices/sessionSlice';
import { showErrorToast } from '../../../utils/toasts';
import { CATEGORY_APPEARANCE } from './categoryAppearance';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

const NotificationSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const { permissions } = useAdapters();
  const { role } = useSelector(selectUser);
  const permission = usePermission('notifications');
  const query = useGetNotificationSettingsQuery();
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  const saveSettings = body =>
    updateSettings({ body }).unwrap().catch(showErrorToast);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('settings.title')} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      {permission !== null && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('settings.permissionDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      <QueryBoundary
        query={query}
        skeleton={<GroupSkeleton rowCount={5} hasBadge />}
      >
        {settings => (
          <>
            <RowGroup
              title={t('settings.categories')}
              footnote={t('settings.categoriesNote')}
            >
              {settings.categories.map(({ category, isEnabled }) => (
                <SwitchRow
                  key={category}
                  {...CATEGORY_APPEARANCE[category]}
                  title={t(`categories.${category}.title`)}
                  subtitle={t(`categories.${category}.${role}`)}
                  value={isEnabled}
                  onChange={value =>
                    saveSettings({
                      categories: [{ category, isEnabled: value }],
                    })
                  }
                />
              ))}
            </RowGroup>
            <RowGroup
              title={t('settings.fallback')}
              footnote={t('settings.privacyNote')}
            >
              <SwitchRow
                icon="email-outline"
                tone="info"
                title={t('settings.emailTitle')}
                subtitle={t('settings.emailSubtitle')}
                value={settings.isEmailFallbackEnabled}
                onChange={value =>
                  saveSettings({ isEmailFallbackEnabled: value })
                }
              />
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default NotificationSettingsScreen;
