import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useListCartProductsQuery } from '../../../api/products';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import ErrorBanner from '../../../components/ErrorBanner';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import SelfProfileButton from '../../../components/profiles/SelfProfileButton';
import PriceRow from '../../../components/reservations/PriceRow';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import { selectCart } from '../../../redux/slices/cartsSlice';
import { getTotalCents } from '../../../utils/products';
import CartLine from './CartLine';
import useCartSubmission from './useCartSubmission';

const CartScreen = ({ navigation, route }) => {
  const { pharmacyId } = route.params;
  const { t } = useTranslation('products');
  const { lines } = useSelector(state => selectCart(state, pharmacyId));
  const pharmacy = usePharmacyQuery(pharmacyId).currentData;
  const { submitCart, isReserved, error } = useCartSubmission(pharmacyId);
  // The response updates the prices and the stock in `lines`.
  useListCartProductsQuery(
    { pharmacyId, ids: lines.map(line => line.id).join(',') },
    { skip: lines.length === 0, refetchOnMountOrArgChange: true },
  );
  const header = (
    <ScreenHeader title={t('cart.title')} subtitle={pharmacy?.name} />
  );

  if (lines.length === 0) {
    return (
      <ScrollScreen header={header}>
        {!isReserved && (
          <EmptyState
            illustration={<SpotIllustration icon="shopping-outline" />}
            title={t('cart.empty.title')}
            message={t('cart.empty.message')}
            action={{
              label: t('cart.empty.action'),
              onPress: () => navigation.popTo('Shop', { pharmacyId }),
            }}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <ErrorBanner error={error} />
          <SelfProfileButton
            label={t('cart.confirm')}
            disabled={lines.some(line => line.qty > line.product.stock)}
            onPress={submitCart}
          />
        </>
      }
    >
      <RowGroup>
        {lines.map(line => (
          <CartLine key={line.id} line={line} />
        ))}
        <PriceRow
          variant="bodyStrong"
          label={t('reservations:toPay')}
          cents={getTotalCents(lines)}
        />
      </RowGroup>
      <Banner
        icon="storefront-outline"
        title={t('payment.title')}
        message={t('payment.message')}
      />
    </ScrollScreen>
  );
};

export default CartScreen;
