import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ReservationLines from '../../../components/reservations/ReservationLines';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { isOpen } from '../../../utils/reservations';
import CancelReservationButton from './CancelReservationButton';
import PickupCard from './PickupCard';
import ReservationPharmacy from './ReservationPharmacy';
import useReservationQuery from './useReservationQuery';
import CodeSkeleton from '../../../components/codes/CodeSkeleton';

const ReservationScreen = ({ route }) => {
  const { t } = useTranslation('reservations');
  const query = useReservationQuery(route.params.reservationId);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('detailTitle')} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<CodeSkeleton />}>
        {reservation => (
          <>
            <PickupCard reservation={reservation} />
            {reservation.cancelReason && (
              <Banner
                tone="warning"
                title={t('cancelledByPharmacy')}
                message={reservation.cancelReason}
              />
            )}
            <ReservationLines reservation={reservation} />
            <ReservationPharmacy reservation={reservation} />
            {isOpen(reservation) && (
              <CancelReservationButton reservationId={reservation.id} />
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default ReservationScreen;
