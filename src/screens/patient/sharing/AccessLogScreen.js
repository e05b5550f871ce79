import { useTranslation } from 'react-i18next';

import { usePageAccessLogInfiniteQuery } from '../../../api/sharing';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import AccessRow from './AccessRow';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

const renderEntry = ({ item }) => <AccessRow entry={item} />;

const AccessLogScreen = () => {
  const { t } = useTranslation('sharing', { keyPrefix: 'accessLog' });
  const query = usePageAccessLogInfiniteQuery();

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={query}
        skeleton={<GroupSkeleton leading="avatar" />}
        isGrouped
        renderItem={renderEntry}
        header={
          <AppText variant="secondary" color="textMuted">
            {t('explanation')}
          </AppText>
        }
        empty={
          <EmptyState
            illustration={
              <SpotIllustration icon="eye-off-outline" tone="info" />
            }
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default AccessLogScreen;
