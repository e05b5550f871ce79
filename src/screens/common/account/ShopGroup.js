import { useTranslation } from 'react-i18next';

import RowGroup from '../../../components/RowGroup';
import LinkRow from './LinkRow';

const ShopGroup = () => {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('products:shop.title')}>
      <LinkRow
        to="Reservations"
        icon="shopping-outline"
        tone="primary"
        title={t('reservations:title')}
      />
      <LinkRow
        to="LoyaltyCards"
        icon="star-four-points-outline"
        tone="primary"
        title={t('loyalty:list.title')}
      />
    </RowGroup>
  );
};

export default ShopGroup;
