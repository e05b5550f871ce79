import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';

const ShopSection = ({ pharmacy }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('products:shop.title')}>
      <ListRow
        icon="package-variant-closed"
        tone="primary"
        title={t('products:staff.title')}
        subtitle={t('products:staff.subtitle')}
        onPress={() => navigation.navigate('StaffProducts')}
      />
      {pharmacy.loyaltyEnabled && (
        <ListRow
          icon="gift-outline"
          tone="primary"
          title={t('loyalty:rewards.title')}
          subtitle={t('loyalty:staffRewards.subtitle')}
          onPress={() => navigation.navigate('StaffRewards')}
        />
      )}
    </RowGroup>
  );
};

export default ShopSection;
