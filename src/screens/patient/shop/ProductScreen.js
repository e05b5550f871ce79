import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetProductQuery } from '../../../api/products';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import ProductSummary from '../../../components/products/ProductSummary';
import QueryBoundary from '../../../components/QueryBoundary';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import { selectCart } from '../../../redux/slices/cartsSlice';
import { getQueryData } from '../../../utils/queries';
import QuantityControl from './QuantityControl';
import ReviewButton from './ReviewButton';
import ProductSkeleton from '../../../components/products/ProductSkeleton';

const MAIN_ACTION_PROPS = { variant: 'primary', size: 'regular' };

const ProductScreen = ({ route }) => {
  const { pharmacyId, productId } = route.params;
  const { t } = useTranslation('products');
  const { lines } = useSelector(state => selectCart(state, pharmacyId));
  const pharmacy = usePharmacyQuery(pharmacyId).currentData;
  const query = useGetProductQuery(
    { pharmacyId, productId },
    { refetchOnMountOrArgChange: true },
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('detail.title')} subtitle={pharmacy?.name} />
      }
      footer={
        getQueryData(query) && (
          <>
            <QuantityControl
              product={query.currentData}
              buttonProps={lines.length === 0 && MAIN_ACTION_PROPS}
            />
            {lines.length > 0 && (
              <ReviewButton pharmacyId={pharmacyId} lines={lines} />
            )}
          </>
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<ProductSkeleton />}>
        {product => (
          <>
            <OfflineNotice query={query} />
            <ProductSummary product={product} />
            <RowGroup>
              <ListRow
                icon="storefront-outline"
                tone="info"
                title={t('payment.title')}
                subtitle={t('payment.message')}
              />
              {pharmacy?.loyaltyEnabled && product.loyaltyEligible && (
                <ListRow
                  icon="star-four-points-outline"
                  tone="success"
                  title={t('editor.loyaltyEligible')}
                  subtitle={t('loyalty:rate')}
                />
              )}
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default ProductScreen;
