import { useTranslation } from 'react-i18next';

import { usePageConsentChangesInfiniteQuery } from '../../../api/sharing';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { formatDayAndTime } from '../../../utils/dates';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

const ConsentHistoryScreen = () => {
  const { t } = useTranslation('sharing');
  const query = usePageConsentChangesInfiniteQuery();

  const renderChange = ({
    item: { granted, category, pharmacyName, createdAt },
  }) => (
    <ListRow
      accessible
      icon={granted ? 'lock-open-variant-outline' : 'lock-outline'}
      tone={granted ? 'success' : 'neutral'}
      title={t(granted ? 'history.granted' : 'history.revoked', {
        category: t(`categories.${category}`),
      })}
      subtitle={`${pharmacyName} · ${formatDayAndTime(createdAt)}`}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />}>
      <PagedList
        query={query}
        skeleton={<GroupSkeleton />}
        isGrouped
        renderItem={renderChange}
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="history" tone="info" />}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default ConsentHistoryScreen;
