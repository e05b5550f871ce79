import { useTranslation } from 'react-i18next';

import { useGetAppointmentQuery } from '../../../api/appointments';
import AppointmentSummary from '../../../components/appointments/AppointmentSummary';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useIsExpired from '../../../hooks/useIsExpired';
import useOpenPharmacy from '../../../hooks/useOpenPharmacy';
import useSavedAppointments from '../../../hooks/useSavedAppointments';
import { formatAddress } from '../../../utils/pharmacies';
import { getQueryData } from '../../../utils/queries';
import AddToCalendarButton from './AddToCalendarButton';
import ChangeActions from './ChangeActions';
import PreparationNotes from './PreparationNotes';
import AppointmentSkeleton from '../../../components/appointments/AppointmentSkeleton';

/** Until the server answers, an upcoming appointment is its saved copy. */
const useAppointmentQuery = appointmentId => {
  const query = useGetAppointmentQuery({ appointmentId });
  const { appointments, savedAt } = useSavedAppointments();
  const savedCopy = appointments.find(({ id }) => id === appointmentId);

  return query.currentData
    ? query
    : { ...query, savedAt, currentData: savedCopy };
};

const AppointmentDetailScreen = ({ navigation, route }) => {
  const { appointmentId } = route.params;
  const { t } = useTranslation('appointments');
  const openPharmacy = useOpenPharmacy();
  const query = useAppointmentQuery(appointmentId);
  const appointment = getQueryData(query);
  const hasEnded = useIsExpired(appointment?.endsAt);
  const isUpcoming = appointment?.status === 'booked' && !hasEnded;

  const openBooking = () =>
    navigation.navigate('Booking', {
      pharmacyId: appointment.pharmacy.id,
      pharmacyName: appointment.pharmacy.name,
      serviceId: appointment.service.id,
    });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('detail.title')}
          actions={
            <IconButton
              icon="calendar-multiple"
              label={t('list.title')}
              onPress={() => navigation.popTo('AppointmentList')}
            />
          }
        />
      }
      footer={
        isUpcoming ? (
          <AddToCalendarButton appointmentId={appointmentId} />
        ) : (
          appointment && (
            <Button label={t('detail.bookAgain')} onPress={openBooking} />
          )
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<AppointmentSkeleton />}>
        {({ isCancelledByPharmacy, pharmacy, service }) => (
          <>
            <OfflineNotice query={query} />
            {isCancelledByPharmacy && (
              <Banner
                tone="warning"
                message={t('detail.cancelledByPharmacy')}
              />
            )}
            <AppointmentSummary appointment={appointment}>
              <ListRow
                icon="map-marker-outline"
                tone="success"
                isClamped
                title={pharmacy.name}
                subtitle={formatAddress(pharmacy)}
                onPress={() => openPharmacy(pharmacy)}
              />
            </AppointmentSummary>
            {isUpcoming && (
              <>
                <PreparationNotes service={service} />
                <ChangeActions appointment={appointment} />
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default AppointmentDetailScreen;
