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
import { CLOSED_STATUSES } from '../../../utils/prescriptions';
import InboxCard from './InboxCard';

const TAB_STATUSES = {
  sent: ['sent'],
  received: ['received'],
  inPreparation: ['in_preparation'],
  ready: ['ready'],
  past: CLOSED_STATUSES,
};

const renderCard = ({ item }) => <InboxCard prescription={item} />;

const StaffInboxScreen = () => {
  const { t } = useTranslation('staffPrescriptions');
  const { permissions } = useAdapters();
  const { pharmacyName } = useSelector(selectUser);
  const [tab, setTab] = useState('sent');
  const [search, setSearch] = useState('');
  const { data: counts } = useCountStaffPrescriptionsQuery();
  const query = usePageStaffPrescriptionsInfiniteQuery({
    status: TAB_STATUSES[tab].join(','),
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
            options={Object.keys(TAB_STATUSES).map(value => ({
              value,
              label: t(`inbox.tabs.${value}`),
              count: counts?.[value],
            }))}
            value={tab}
            onChange={setTab}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        renderItem={renderCard}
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
