import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ProductPicture from '../../../components/products/ProductPicture';
import SplitRow from '../../../components/SplitRow';
import { spacing } from '../../../styles/metrics';
import { formatPrice } from '../../../utils/money';
import QuantityControl from './QuantityControl';

const CartLine = ({ line: { product, qty } }) => {
  const { t } = useTranslation('products');
  const { stock } = product;

  return (
    <View style={styles.line}>
      <ProductPicture product={product} style={styles.picture} />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{product.name}</AppText>
        {qty > stock && (
          <AppText role="alert" variant="secondaryStrong" color="danger">
            {t(stock === 0 ? 'cart.unavailable' : 'cart.aboveStock', { stock })}
          </AppText>
        )}
        <SplitRow>
          <AppText>{formatPrice(qty * product.priceCents)}</AppText>
          <QuantityControl product={product} />
        </SplitRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  picture: { width: 64, height: 70 },
  content: { flex: 1, gap: spacing.xs },
});

export default CartLine;
