import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  useListProductCategoriesQuery,
  usePageProductsInfiniteQuery,
} from '../../../api/products';
import ChipGroup from '../../../components/ChipGroup';
import EmptyState from '../../../components/EmptyState';
import DebouncedSearchField from '../../../components/form/DebouncedSearchField';
import IconButton from '../../../components/IconButton';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import { selectCart } from '../../../redux/slices/cartsSlice';
import ProductGrid from './ProductGrid';
import ReviewButton from './ReviewButton';
import { callPhoneNumber } from '../../../utils/phoneCalls';

const ShopScreen = ({ navigation, route }) => {
  const { pharmacyId } = route.params;
  const { t } = useTranslation('products');
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState();
  const { lines } = useSelector(state => selectCart(state, pharmacyId));
  const pharmacy = usePharmacyQuery(pharmacyId).currentData;
  const categories =
    useListProductCategoriesQuery({ pharmacyId }).currentData?.categories ?? [];
  const query = usePageProductsInfiniteQuery(
    { pharmacyId, search, category },
    { refetchOnMountOrArgChange: true },
  );
  const isFiltered = Boolean(search || category);
  const emptyKey = isFiltered ? 'noMatch' : 'shop.empty';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shop.title')}
          subtitle={pharmacy?.name}
          actions={
            <IconButton
              icon="receipt-text-outline"
              label={t('reservations:title')}
              onPress={() => navigation.navigate('Reservations')}
            />
          }
        />
      }
      footer={
        lines.length > 0 && (
          <ReviewButton pharmacyId={pharmacyId} lines={lines} />
        )
      }
    >
      <ProductGrid
        query={query}
        isLoyaltyEnabled={pharmacy?.loyaltyEnabled}
        header={
          <>
            <DebouncedSearchField
              placeholder={t('search')}
              onSearch={setSearch}
            />
            {categories.length > 0 && (
              <ChipGroup
                accessibilityLabel={t('editor.category')}
                options={[
                  { value: undefined, label: t('shop.all') },
                  ...categories.map(value => ({
                    value,
                    label: t(`categories.${value}`),
                  })),
                ]}
                value={category}
                onChange={setCategory}
              />
            )}
            <OfflineNotice query={query} />
          </>
        }
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="shopping-search-outline" />}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={
              !isFiltered &&
              pharmacy?.phone && {
                label: t('pharmacies:call.action'),
                icon: 'phone-outline',
                onPress: () => callPhoneNumber(pharmacy.phone),
              }
            }
          />
        }
      />
    </Screen>
  );
};

export default ShopScreen;
