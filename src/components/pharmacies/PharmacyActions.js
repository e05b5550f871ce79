import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { callPhoneNumber } from '../../utils/phoneCalls';
import RoundAction from '../RoundAction';
import ShopAction from './ShopAction';

const PharmacyActions = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');

  return (
    <View style={styles.row}>
      <RoundAction
        icon="phone-outline"
        label={t('call.action')}
        disabled={!pharmacy.phone}
        onPress={() => callPhoneNumber(pharmacy.phone)}
      />
      <ShopAction pharmacy={pharmacy} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default PharmacyActions;
