import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetStaffProductQuery } from '../../../api/products';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import OfflineNotice from '../../../components/OfflineNotice';
import ProductSummary from '../../../components/products/ProductSummary';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import ProductSettings from './ProductSettings';
import StockSheet from './StockSheet';
import ProductSkeleton from '../../../components/products/ProductSkeleton';

const StaffProductScreen = ({ navigation, route }) => {
  const { t } = useTranslation('products');
  const query = useGetStaffProductQuery({ productId: route.params.productId });
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('detail.title')} />}
      footer={
        query.currentData && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common:actions.edit')}
              onPress={() =>
                navigation.navigate('ProductEditor', {
                  product: query.currentData,
                })
              }
            />
            <Button
              label={t('stock.adjust')}
              onPress={() => setIsAdjusting(true)}
            />
          </ButtonRow>
        )
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<ProductSkeleton />}>
        {product => (
          <>
            <ProductSummary product={product} />
            <ProductSettings product={product} />
            <StockSheet
              isVisible={isAdjusting}
              product={product}
              onClose={() => setIsAdjusting(false)}
            />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default StaffProductScreen;
