import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import RoundAction from '../RoundAction';

const BookAction = ({ pharmacy }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();

  return (
    <RoundAction
      icon="calendar-plus"
      label={t('booking.action')}
      disabled={!pharmacy.offersApp}
      onPress={() =>
        navigation.navigate('Booking', {
          pharmacyId: pharmacy.id,
          pharmacyName: pharmacy.name,
        })
      }
    />
  );
};

export default BookAction;
