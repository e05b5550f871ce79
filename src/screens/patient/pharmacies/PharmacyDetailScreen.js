import OfflineNotice from '../../../components/OfflineNotice';
import UnavailableBanner from '../../../components/pharmacies/UnavailableBanner';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import AdviceSection from './AdviceSection';
import EmergencyCard from './EmergencyCard';
import FavouriteButton from './FavouriteButton';
import LoyaltyEntry from './LoyaltyEntry';
import OpeningHoursCard from './OpeningHoursCard';
import PharmacyHero from './PharmacyHero';
import PharmacySkeleton from './PharmacySkeleton';
import ServicesCard from './ServicesCard';

const PharmacyDetailScreen = ({ route }) => {
  const { pharmacyId } = route.params;
  const query = usePharmacyQuery(pharmacyId);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          actions={
            query.currentData && (
              <FavouriteButton pharmacy={query.currentData} />
            )
          }
        />
      }
      hasHeaderBorder={false}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<PharmacySkeleton />}>
        {pharmacy => (
          <>
            <PharmacyHero pharmacy={pharmacy} />
            <OfflineNotice query={query} />
            <UnavailableBanner pharmacy={pharmacy} />
            <EmergencyCard pharmacy={pharmacy} />
            <LoyaltyEntry pharmacy={pharmacy} />
            <OpeningHoursCard pharmacy={pharmacy} />
            {pharmacy.offersApp && <ServicesCard pharmacy={pharmacy} />}
            <AdviceSection pharmacy={pharmacy} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default PharmacyDetailScreen;
