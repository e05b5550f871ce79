import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ProductBadge from '../../../components/products/ProductBadge';
import ProductPicture from '../../../components/products/ProductPicture';
import SplitRow from '../../../components/SplitRow';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../styles/metrics';
import { formatPrice } from '../../../utils/money';
import QuantityControl from './QuantityControl';
import ClampedText from '../../../components/ClampedText';

const ProductTile = ({ product, isLoyaltyEnabled, width }) => {
  const navigation = useNavigation();

  const openProduct = () =>
    navigation.navigate('Product', {
      pharmacyId: product.pharmacyId,
      productId: product.id,
    });

  return (
    <Card style={[styles.tile, { width }]}>
      <Touchable onPress={openProduct} style={styles.summary}>
        <ProductPicture
          product={product}
          style={[styles.picture, product.stock === 0 && styles.dimmed]}
        />
        <ClampedText
          variant="secondaryStrong"
          style={styles.name}
          lineCount={3}
        >
          {product.name}
        </ClampedText>
        <SplitRow>
          <AppText variant="heading">{formatPrice(product.priceCents)}</AppText>
          <ProductBadge product={product} isLoyaltyEnabled={isLoyaltyEnabled} />
        </SplitRow>
      </Touchable>
      <QuantityControl product={product} />
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  summary: { flexGrow: 1, gap: spacing.xs },
  picture: { height: 96, marginBottom: spacing.xs },
  dimmed: { opacity: 0.45 },
  name: { flexGrow: 1 },
});

export default ProductTile;
