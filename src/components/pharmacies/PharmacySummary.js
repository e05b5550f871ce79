import { getDirectoryRoom } from '../../api/pharmacies';
import useOpenPharmacy from '../../hooks/useOpenPharmacy';
import useRealtimeRoom from '../../hooks/useRealtimeRoom';
import PharmacyCard from './PharmacyCard';

/** The pharmacy of a record. It stays reachable after it stops offering the app, since work under way can finish. */
const PharmacySummary = ({ pharmacy, style }) => {
  const openPharmacy = useOpenPharmacy();
  useRealtimeRoom(getDirectoryRoom(pharmacy.id));

  return (
    <PharmacyCard
      pharmacy={pharmacy}
      disabled={false}
      hasChevron
      onSelect={openPharmacy}
      style={style}
    />
  );
};

export default PharmacySummary;
