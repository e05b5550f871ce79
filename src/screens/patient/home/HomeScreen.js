import { useGetHomeSummaryQuery, HOME_RECORD_KEY } from '../../../api/home';
import ListSkeleton from '../../../components/ListSkeleton';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScrollScreen from '../../../components/ScrollScreen';
import useOfflineQuery from '../../../hooks/useOfflineQuery';
import ActivePrescriptions from './ActivePrescriptions';
import FavouritePharmacyCard from './FavouritePharmacyCard';
import HomeHeader from './HomeHeader';
import HomeTiles from './HomeTiles';
import LoyaltyTile from './LoyaltyTile';
import ProfileInvitation from './ProfileInvitation';
import ReadyReservations from './ReadyReservations';
import RejectedProfileNotice from './RejectedProfileNotice';
import ScanCallToAction from './ScanCallToAction';

const HomeScreen = () => {
  const query = useOfflineQuery(useGetHomeSummaryQuery(), HOME_RECORD_KEY);

  return (
    <ScrollScreen header={<HomeHeader />} onRefresh={query.refetch}>
      <ScanCallToAction />
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {summary => (
          <>
            <ProfileInvitation />
            <RejectedProfileNotice />
            <ActivePrescriptions prescriptions={summary.activePrescriptions} />
            <ReadyReservations reservations={summary.readyReservations} />
            <HomeTiles>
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
