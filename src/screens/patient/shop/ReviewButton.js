import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { formatPrice } from '../../../utils/money';
import { countUnits, getTotalCents } from '../../../utils/products';

const ReviewButton = ({ pharmacyId, lines }) => {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const label = t('cart.review', { unitCount: countUnits(lines) });
  const total = formatPrice(getTotalCents(lines));

  return (
    <Button
      label={label}
      detail={total}
      accessibilityLabel={`${label}, ${total}`}
      onPress={() => navigation.navigate('Cart', { pharmacyId })}
    />
  );
};

export default ReviewButton;
