import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import RoundAction from '../RoundAction';

const ShopAction = ({ pharmacy }) => {
  const { t } = useTranslation('products');
  const navigation = useNavigation();

  return (
    <RoundAction
      icon="shopping-outline"
      label={t('shop.title')}
      disabled={!pharmacy.offersApp}
      onPress={() => navigation.navigate('Shop', { pharmacyId: pharmacy.id })}
    />
  );
};

export default ShopAction;
