import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListPharmacyServicesQuery } from '../../../api/services';
import ServiceRow from '../../../components/appointments/ServiceRow';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import RowSkeleton from '../../../components/skeletons/RowSkeleton';

const ServicesCard = ({ pharmacy }) => {
  const { id: pharmacyId, name: pharmacyName } = pharmacy;
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const query = useListPharmacyServicesQuery(
    { pharmacyId },
    { refetchOnMountOrArgChange: true },
  );
  const services = query.currentData;
  if (services?.length === 0) {
    return null;
  }

  const openBooking = serviceId =>
    navigation.navigate('Booking', { pharmacyId, pharmacyName, serviceId });

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('services.title')}
      </AppText>
      {services ? (
        services.map(service => (
          <ServiceRow
            key={service.id}
            service={service}
            onPress={() => openBooking(service.id)}
          />
        ))
      ) : (
        <InlineQueryFallback query={query} skeleton={<RowSkeleton />} />
      )}
    </Card>
  );
};

export default ServicesCard;
