import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';

const PharmacySummary = ({ pharmacy }) => (
  <Card>
    <ListRow
      icon="hospital-box-outline"
      tone="success"
      title={pharmacy.name}
      subtitle={`${pharmacy.street}, ${pharmacy.postcode} ${pharmacy.city}`}
    />
  </Card>
);

export default PharmacySummary;
