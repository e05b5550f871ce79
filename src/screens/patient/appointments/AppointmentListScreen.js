import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageAppointmentsInfiniteQuery } from '../../../api/appointments';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import useFavouritePharmacy from '../../../hooks/useFavouritePharmacy';
import useSavedAppointments from '../../../hooks/useSavedAppointments';
import AppointmentCard from './AppointmentCard';
import ListSkeleton from '../../../components/ListSkeleton';

const PERIODS = ['upcoming', 'past'];

const renderCard = ({ item }) => <AppointmentCard appointment={item} />;

/** Until the server answers, the upcoming list is the saved one. */
const useAppointmentsQuery = period => {
  const query = usePageAppointmentsInfiniteQuery(
    { period },
    { refetchOnMountOrArgChange: true },
  );
  const { appointments, savedAt } = useSavedAppointments();

  return !query.currentData && period === 'upcoming' && appointments.length > 0
    ? { ...query, savedAt, currentData: { pages: [{ items: appointments }] } }
    : query;
};

const AppointmentListScreen = ({ navigation }) => {
  const { t } = useTranslation('appointments');
  const [period, setPeriod] = useState('upcoming');
  const query = useAppointmentsQuery(period);
  const favourite = useFavouritePharmacy();

  const startBooking = () =>
    favourite?.offersApp
      ? navigation.navigate('Booking', {
          pharmacyId: favourite.id,
          pharmacyName: favourite.name,
        })
      : navigation.popTo('PatientTabs', { screen: 'Pharmacies' });

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('list.title')} />
          <UnderlineTabs
            options={PERIODS.map(value => ({
              value,
              label: t(`list.${value}.tab`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
      footer={
        <Button
          label={t(
            favourite?.offersApp ? 'booking.title' : 'list.findPharmacy',
          )}
          onPress={startBooking}
        />
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton rowCount={3} lineCount={2} hasBadge />}
        renderItem={renderCard}
        header={query.error && <OfflineNotice query={query} />}
        empty={
          <EmptyState
            illustration={
              <SpotIllustration icon="calendar-heart" tone="primary" />
            }
            title={t(`list.${period}.emptyTitle`)}
            message={t(`list.${period}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};

export default AppointmentListScreen;
