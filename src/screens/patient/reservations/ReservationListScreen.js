import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePageReservationsInfiniteQuery } from '../../../api/reservations';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import ReservationCard from '../../../components/reservations/ReservationCard';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { selectOpenReservationsRecord } from '../../../redux/selectors/reservations';
import ListSkeleton from '../../../components/ListSkeleton';

const ReservationListScreen = ({ navigation }) => {
  const { t } = useTranslation('reservations');
  const query = usePageReservationsInfiniteQuery({});
  const record = useSelector(selectOpenReservationsRecord);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={{ ...query, savedAt: record?.savedAt }}
        skeleton={<ListSkeleton leading={null} lineCount={3} hasBadge />}
        items={query.currentData ? undefined : record?.data}
        header={
          query.error && (
            <OfflineNotice
              query={{
                ...query,
                currentData: record?.data,
                savedAt: record?.savedAt,
              }}
            />
          )
        }
        renderItem={({ item }) => (
          <ReservationCard
            reservation={item}
            title={item.pharmacyName}
            onPress={() =>
              navigation.navigate('Reservation', { reservationId: item.id })
            }
          />
        )}
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="shopping-outline" />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () =>
                navigation.popTo('PatientTabs', { screen: 'Pharmacies' }),
            }}
          />
        }
      />
    </Screen>
  );
};

export default ReservationListScreen;
