import { useGetHomeSummaryQuery, HOME_RECORD_KEY } from '../../../api/home';
import ListSkeleton from '../../../components/ListSkeleton';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScrollScreen from '../../../components/ScrollScreen';
import useOfflineQuery from '../../../hooks/useOfflineQuery';
import useSavedAppointments from '../../../hooks/useSavedAppointments';
import ActivePrescriptions from './ActivePrescriptions';
import DueDoses from './DueDoses';
import DueRenewals from './DueRenewals';
import FavouritePharmacyCard from './FavouritePharmacyCard';
import HomeHeader from './HomeHeader';
import HomeTiles from './HomeTiles';
import NextAppointmentTile from './NextAppointmentTile';
import LoyaltyTile from './LoyaltyTile';
import ProfileInvitation from './ProfileInvitation';
import ReadyReservations from './ReadyReservations';
import RejectedProfileNotice from './RejectedProfileNotice';
import ScanCallToAction from './ScanCallToAction';
import UnreadMessagesRow from './UnreadMessagesRow';

const HomeScreen = () => {
  const query = useOfflineQuery(useGetHomeSummaryQuery(), HOME_RECORD_KEY);
  const [nextAppointment] = useSavedAppointments().appointments;

  return (
    <ScrollScreen header={<HomeHeader />} onRefresh={query.refetch}>
      <ScanCallToAction />
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {summary => (
          <>
            <ProfileInvitation />
            <RejectedProfileNotice />
            <UnreadMessagesRow count={summary.unreadMessageCount} />
            <ActivePrescriptions
              prescriptions={summary.activePrescriptions}
              hasPrescriptions={summary.hasPrescriptions}
            />
            <ReadyReservations reservations={summary.readyReservations} />
            <DueDoses />
            <DueRenewals prescriptions={summary.dueRenewals} />
            <HomeTiles>
              {nextAppointment && (
                <NextAppointmentTile appointment={nextAppointment} />
              )}
              {summary.loyaltyCard && (
                <LoyaltyTile card={summary.loyaltyCard} />
              )}
            </HomeTiles>
            <FavouritePharmacyCard />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default HomeScreen;
