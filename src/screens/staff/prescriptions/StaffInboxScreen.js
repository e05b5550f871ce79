import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  useCountStaffPrescriptionsQuery,
  usePageStaffPrescriptionsInfiniteQuery,
} from '../../../api/staffPrescriptions';
import ScanCodeButton from '../../../components/codes/ScanCodeButton';
import EmptyState from '../../../components/EmptyState';
import DebouncedSearchField from '../../../components/form/DebouncedSearchField';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import NotificationBell from '../../../components/notifications/NotificationBell';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import useAdapters from '../../../hooks/useAdapters';
import { selectUser } from '../../../redux/slices/sessionSlice';
import {
  CLOSED_STATUSES,
  IN_PROGRESS_STATUSES,
} from '../../../utils/prescriptions';
import InboxCard from './InboxCard';
import ListSkeleton from '../../../components/ListSkeleton';

const TAB_STATUSES = {
  sent: ['sent'],
  received: ['received'],
  inPreparation: ['in_preparation'],
  ready: ['ready'],
  past: CLOSED_STATUSES,
};

// A customer at the counter gives a name, not a status.
const SEARCH_TAB_STATUSES = {
  inProgress: IN_PROGRESS_STATUSES,
  past: CLOSED_STATUSES,
};

const renderCard = ({ item }) => <InboxCard prescription={item} />;

const renderSearchResult = ({ item }) => (
  <InboxCard prescription={item} isSearchResult />
);

const StaffInboxScreen = () => {
  const { t } = useTranslation('staffPrescriptions');
  const { permissions } = useAdapters();
  const { pharmacyName } = useSelector(selectUser);
  const [selectedTab, setSelectedTab] = useState('sent');
  const [search, setSearch] = useState('');
  const statusesByTab = search ? SEARCH_TAB_STATUSES : TAB_STATUSES;
  const tabs = Object.keys(statusesByTab);
  const tab = tabs.includes(selectedTab) ? selectedTab : tabs[0];
  const { data: counts } = useCountStaffPrescriptionsQuery();
  const query = usePageStaffPrescriptionsInfiniteQuery({
    status: statusesByTab[tab].join(','),
    search,
  });
  const emptyKey = search ? 'inbox.noMatch' : `inbox.empty.${tab}`;

  useEffect(() => {
    permissions.request('notifications');
  }, [permissions]);

  return (
    <Screen
      header={
        <TabHeader
          title={t('inbox.title')}
          subtitle={pharmacyName}
          actions={
            <>
              <NotificationBell />
              <ScanCodeButton />
            </>
          }
        >
          <UnderlineTabs
            options={tabs.map(value => ({
              value,
              label: t(`inbox.tabs.${value}`),
              count: counts?.[value],
            }))}
            value={tab}
            onChange={setSelectedTab}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton leading="page" lineCount={2} hasBadge />}
        renderItem={search ? renderSearchResult : renderCard}
        header={
          <>
            <DebouncedSearchField
              placeholder={t('inbox.search')}
              onSearch={setSearch}
            />
            <OfflineNotice query={query} />
          </>
        }
        empty={
          <EmptyState
            illustration={
              <SpotIllustration
                icon={search ? 'account-search-outline' : 'inbox-outline'}
                tone="primary"
              />
            }
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
};

export default StaffInboxScreen;
