import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import PharmacySummary from '../../../components/pharmacies/PharmacySummary';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';

/** Shows only the name until the pharmacy has loaded, as when offline. */
const ReservationPharmacy = ({ reservation }) => {
  const pharmacy = usePharmacyQuery(reservation.pharmacyId).currentData;

  return pharmacy ? (
    <PharmacySummary pharmacy={pharmacy} />
  ) : (
    <Card>
      <ListRow
        icon="hospital-box-outline"
        tone="success"
        title={reservation.pharmacyName}
      />
    </Card>
  );
};

export default ReservationPharmacy;
