import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '../../utils/money';
import AppText from '../AppText';
import Card from '../Card';
import SplitRow from '../SplitRow';
import ProductBadge from './ProductBadge';
import ProductPicture from './ProductPicture';

const ProductSummary = ({ product }) => {
  const { t } = useTranslation('products');

  return (
    <Card>
      <ProductPicture product={product} size="full" style={styles.picture} />
      <View>
        <AppText variant="secondary" color="textMuted">
          {t(`categories.${product.category}`)}
        </AppText>
        <AppText role="heading" variant="title">
          {product.name}
        </AppText>
      </View>
      <SplitRow>
        <AppText variant="title">{formatPrice(product.priceCents)}</AppText>
        <ProductBadge product={product} />
      </SplitRow>
      {product.description ? (
        <AppText color="textMuted">{product.description}</AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  picture: { height: 184 },
});

export default ProductSummary;
