import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import SplitRow from '../../../components/SplitRow';
import { selectCart } from '../../../redux/slices/cartsSlice';
import QuantityControl from './QuantityControl';
import ReviewButton from './ReviewButton';

const MAIN_BUTTON_PROPS = { variant: 'primary', size: 'regular' };

/** The main action is Add while the cart is empty, and Review afterwards. */
const ProductActions = ({ product }) => {
  const { t } = useTranslation('products');
  const { pharmacyId } = product;
  const { lines } = useSelector(state => selectCart(state, pharmacyId));

  if (lines.length === 0) {
    return (
      <QuantityControl product={product} buttonProps={MAIN_BUTTON_PROPS} />
    );
  }
  return (
    <>
      {lines.some(line => line.id === product.id) ? (
        <SplitRow>
          <AppText variant="bodyStrong">{t('detail.quantity')}</AppText>
          <QuantityControl product={product} />
        </SplitRow>
      ) : (
        <QuantityControl product={product} />
      )}
      <ReviewButton pharmacyId={pharmacyId} lines={lines} />
    </>
  );
};

export default ProductActions;
