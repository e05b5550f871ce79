import { useTranslation } from 'react-i18next';

import { LOW_STOCK_THRESHOLD } from '../../utils/products';
import Badge from '../Badge';

/** At most one badge: a stock warning takes precedence over loyalty. */
const ProductBadge = ({
  product: { stock, loyaltyEligible },
  isLoyaltyEnabled = false,
}) => {
  const { t } = useTranslation('products');

  if (stock === 0) {
    return <Badge label={t('outOfStock')} />;
  }
  if (stock <= LOW_STOCK_THRESHOLD) {
    return <Badge tone="warning" label={t('lowStock', { count: stock })} />;
  }
  return (
    isLoyaltyEnabled &&
    loyaltyEligible && <Badge tone="success" label={t('earnsPoints')} />
  );
};

export default ProductBadge;
