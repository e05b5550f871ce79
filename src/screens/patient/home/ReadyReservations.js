import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { formatCollectBy } from '../../../utils/reservations';

const ReadyReservations = ({ reservations }) => {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();

  return reservations.map(reservation => (
    <Card key={reservation.id}>
      <ListRow
        icon="shopping-outline"
        tone="success"
        title={t('readyTitle')}
        subtitle={`${reservation.pharmacyName}\n${t('collectBy', { time: formatCollectBy(reservation) })}`}
        onPress={() =>
          navigation.navigate('Reservation', { reservationId: reservation.id })
        }
      />
    </Card>
  ));
};

export default ReadyReservations;
