import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import HomeTile from './HomeTile';

const LoyaltyTile = ({
  card: { pharmacyId, pharmacyName, points, vouchers },
}) => {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="star-four-points-outline"
      label={t('homeLabel')}
      value={t('points', { count: points })}
      detail={
        vouchers.length > 0
          ? t('voucherCount', { count: vouchers.length })
          : pharmacyName
      }
      minWidth={134}
      onPress={() => navigation.navigate('LoyaltyCard', { pharmacyId })}
    />
  );
};

export default LoyaltyTile;
