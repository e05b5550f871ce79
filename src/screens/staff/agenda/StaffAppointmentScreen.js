import { useTranslation } from 'react-i18next';

import { useGetStaffAppointmentQuery } from '../../../api/appointments';
import AppointmentSummary from '../../../components/appointments/AppointmentSummary';
import MessagePatientButton from '../../../components/messaging/MessagePatientButton';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { formatCalendarDate } from '../../../utils/dates';
import StaffAppointmentActions from './StaffAppointmentActions';
import AppointmentSkeleton from '../../../components/appointments/AppointmentSkeleton';

const StaffAppointmentScreen = ({ route }) => {
  const { appointmentId } = route.params;
  const { t } = useTranslation('agenda');
  const query = useGetStaffAppointmentQuery({ appointmentId });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('appointments:detail.title')}
          actions={
            <MessagePatientButton
              recordKind="appointment"
              recordId={route.params.appointmentId}
            />
          }
        />
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<AppointmentSkeleton />}>
        {appointment => (
          <>
            <OfflineNotice query={query} />
            <AppointmentSummary
              appointment={appointment}
              profileDetail={t('detail.birthDate', {
                date: formatCalendarDate(appointment.profile.birthDate),
              })}
            />
            <StaffAppointmentActions appointment={appointment} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default StaffAppointmentScreen;
