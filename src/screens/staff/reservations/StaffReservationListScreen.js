import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  useCountStaffReservationsQuery,
  usePageStaffReservationsInfiniteQuery,
} from '../../../api/reservations';
import ScanCodeButton from '../../../components/codes/ScanCodeButton';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import ReservationCard from '../../../components/reservations/ReservationCard';
import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import { selectIsOnline } from '../../../redux/slices/connectionSlice';
import { selectUser } from '../../../redux/slices/sessionSlice';
import {
  CLOSED_STATUSES,
  formatCustomerName,
  OPEN_STATUSES,
} from '../../../utils/reservations';
import ListSkeleton from '../../../components/ListSkeleton';

const StaffReservationListScreen = ({ navigation }) => {
  const { t } = useTranslation('reservations');
  const { pharmacyName } = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  const [tab, setTab] = useState('requested');
  const { data: counts } = useCountStaffReservationsQuery();
  const query = usePageStaffReservationsInfiniteQuery({
    status: tab === 'past' ? CLOSED_STATUSES.join(',') : tab,
  });
  const tabs = [...OPEN_STATUSES, 'past'].map(value => ({
    value,
    label: t(`queue.${value}.tab`),
    count: counts?.[value],
  }));

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={pharmacyName}
          actions={<ScanCodeButton />}
        >
          <UnderlineTabs options={tabs} value={tab} onChange={setTab} />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton leading={null} lineCount={3} hasBadge />}
        header={!isOnline && <OfflineNotice query={query} />}
        renderItem={({ item }) => (
          <ReservationCard
            reservation={item}
            title={formatCustomerName(item.customerName)}
            onPress={() =>
              navigation.navigate('StaffReservation', {
                reservationId: item.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="shopping-outline" />}
            title={t(`queue.${tab}.emptyTitle`)}
            message={t(`queue.${tab}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};

export default StaffReservationListScreen;
