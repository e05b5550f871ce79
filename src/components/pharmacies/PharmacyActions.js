import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { callPhoneNumber } from '../../utils/phoneCalls';
import BookAction from '../appointments/BookAction';
import RoundAction from '../RoundAction';
import ShopAction from './ShopAction';

const PharmacyActions = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <RoundAction
        icon="phone-outline"
        label={t('call.action')}
        disabled={!pharmacy.phone}
        onPress={() => callPhoneNumber(pharmacy.phone)}
      />
      <RoundAction
        icon="message-text-outline"
        label={t('messaging:action')}
        disabled={!pharmacy.offersApp}
        onPress={() =>
          navigation.navigate('Thread', { pharmacyId: pharmacy.id })
        }
      />
      <BookAction pharmacy={pharmacy} />
      <ShopAction pharmacy={pharmacy} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default PharmacyActions;
