import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ProductBadge from '../../../components/products/ProductBadge';
import ProductPicture from '../../../components/products/ProductPicture';
import { formatPrice } from '../../../utils/money';

const StaffProductCard = ({ product }) => {
  const { t } = useTranslation('products');
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate('StaffProduct', { productId: product.id })
      }
    >
      <ListRow
        leading={<ProductPicture product={product} style={styles.picture} />}
        isClamped
        title={product.name}
        subtitle={`${formatPrice(product.priceCents)} · ${t('stock.available', { count: product.stock })}`}
        trailing={<ProductBadge product={product} />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  picture: { width: 52, height: 52 },
});

export default StaffProductCard;
