import { useTranslation } from 'react-i18next';

import { useGetStaffReservationQuery } from '../../../api/reservations';
import Banner from '../../../components/Banner';
import MessagePatientButton from '../../../components/messaging/MessagePatientButton';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { formatDayAndTime } from '../../../utils/dates';
import { getQueryData } from '../../../utils/queries';
import { formatCustomerName, isOpen } from '../../../utils/reservations';
import ProgressCard from './ProgressCard';
import ReservationActions from './ReservationActions';
import ProgressSkeleton from '../../../components/skeletons/ProgressSkeleton';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';
import PickingList from './PickingList';

const SKELETON = (
  <>
    <ProgressSkeleton />
    <GroupSkeleton rowCount={2} hasBadge />
  </>
);

const RESTOCKED_STATUSES = ['cancelled', 'expired'];

const StaffReservationScreen = ({ route }) => {
  const { reservationId } = route.params;
  const { t } = useTranslation('reservations');
  const query = useGetStaffReservationQuery({ reservationId });
  const reservation = getQueryData(query);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          actions={
            <MessagePatientButton
              recordKind="reservation"
              recordId={reservationId}
            />
          }
          title={
            reservation
              ? formatCustomerName(reservation.customerName)
              : t('detailTitle')
          }
          subtitle={
            reservation &&
            t('reservedAt', { time: formatDayAndTime(reservation.createdAt) })
          }
        />
      }
      footer={
        reservation &&
        isOpen(reservation) && <ReservationActions reservation={reservation} />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {({ cancelReason, status }) => (
          <>
            <ProgressCard reservation={reservation} />
            {cancelReason && (
              <Banner
                tone="warning"
                title={t('cancelledByPharmacy')}
                message={cancelReason}
              />
            )}
            {RESTOCKED_STATUSES.includes(status) && (
              <Banner icon="package-variant" message={t('restocked')} />
            )}
            <PickingList reservation={reservation} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default StaffReservationScreen;
