import { useTranslation } from 'react-i18next';

import { useGetProductQuery } from '../../../api/products';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import ProductSummary from '../../../components/products/ProductSummary';
import QueryBoundary from '../../../components/QueryBoundary';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import { getQueryData } from '../../../utils/queries';
import ProductSkeleton from '../../../components/products/ProductSkeleton';
import ProductActions from './ProductActions';

const ProductScreen = ({ route }) => {
  const { pharmacyId, productId } = route.params;
  const { t } = useTranslation('products');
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
        getQueryData(query) && <ProductActions product={query.currentData} />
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
