import { useSelector } from 'react-redux';

import { LOYALTY_CARDS_RECORD_KEY } from '../../../api/loyalty';
import ListSkeleton from '../../../components/ListSkeleton';
import OfflineNotice from '../../../components/OfflineNotice';
import ProfileInvitation from '../../../components/profiles/ProfileInvitation';
import QueryBoundary from '../../../components/QueryBoundary';
import ScrollScreen from '../../../components/ScrollScreen';
import useHomeSummaryQuery from '../../../hooks/useHomeSummaryQuery';
import useSavedAppointments from '../../../hooks/useSavedAppointments';
import { selectOfflineRecord } from '../../../redux/slices/offlineRecordsSlice';
import ActivePrescriptions from './ActivePrescriptions';
import DueDoses from './DueDoses';
import DueRenewals from './DueRenewals';
import FavouritePharmacyCard from './FavouritePharmacyCard';
import HomeHeader from './HomeHeader';
import HomeTiles from './HomeTiles';
import NextAppointmentTile from './NextAppointmentTile';
import LoyaltyTile from './LoyaltyTile';
import ReadyReservations from './ReadyReservations';
import RejectedProfileNotice from './RejectedProfileNotice';
import ScanCallToAction from './ScanCallToAction';
import UnreadMessagesRow from './UnreadMessagesRow';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';
import Skeleton from '../../../components/Skeleton';

const SKELETON = (
  <>
    <Skeleton width="35%" height={24} />
    <GroupSkeleton rowCount={2} leading="avatar" hasBadge />
    <Skeleton width="45%" height={24} />
    <ListSkeleton rowCount={2} lineCount={2} />
  </>
);

const HomeScreen = () => {
  const query = useHomeSummaryQuery();
  const [nextAppointment] = useSavedAppointments().appointments;
  const firstCard = useSelector(
    state => selectOfflineRecord(state, LOYALTY_CARDS_RECORD_KEY)?.data[0],
  );
  // The summary holds only the card of the favourite pharmacy.
  const loyaltyCard = query.currentData?.loyaltyCard ?? firstCard;

  return (
    <ScrollScreen header={<HomeHeader />} onRefresh={query.refetch}>
      <ScanCallToAction />
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={SKELETON}>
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
              {loyaltyCard && <LoyaltyTile card={loyaltyCard} />}
            </HomeTiles>
            <FavouritePharmacyCard />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default HomeScreen;
