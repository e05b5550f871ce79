import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { quantityChanged, selectCart } from '../../../redux/slices/cartsSlice';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import { getMaxQuantity, MAX_CART_LINE_COUNT } from '../../../utils/products';
import { showInfoToast } from '../../../utils/toasts';

/** "Add" until the product is in the cart, then a stepper. `buttonProps` restyle the first. */
const QuantityControl = ({ product, buttonProps }) => {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { lines } = useSelector(state => selectCart(state, product.pharmacyId));
  const quantity = lines.find(line => line.id === product.id)?.qty ?? 0;
  const { name } = product;

  const setQuantity = qty => dispatch(quantityChanged({ product, qty }));

  const addLine = () =>
    lines.length < MAX_CART_LINE_COUNT
      ? setQuantity(1)
      : showInfoToast(t('cart.full', { max: MAX_CART_LINE_COUNT }));

  if (quantity === 0) {
    return (
      <Button
        variant="tinted"
        size="compact"
        icon="plus"
        label={t('common:actions.add')}
        accessibilityLabel={t('cart.add', { name })}
        disabled={product.stock === 0}
        onPress={addLine}
        {...buttonProps}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={
          quantity === 1 || product.stock === 0 ? 'trash-can-outline' : 'minus'
        }
        color="primaryText"
        label={t('cart.decrease', { name })}
        onPress={() => setQuantity(quantity - 1)}
        style={styles.button}
      />
      <AppText
        variant="bodyStrong"
        aria-live="polite"
        aria-label={t('cart.quantity', { quantity })}
      >
        {quantity}
      </AppText>
      <IconButton
        icon="plus"
        color="primaryText"
        label={t('cart.increase', { name })}
        disabled={quantity >= getMaxQuantity(product)}
        onPress={() => setQuantity(quantity + 1)}
        style={styles.button}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minWidth: 122,
  },
  button: { borderRadius: radii.compact, backgroundColor: colors.primaryTint },
}));

export default QuantityControl;
