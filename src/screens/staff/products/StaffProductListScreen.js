import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageStaffProductsInfiniteQuery } from '../../../api/products';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import DebouncedSearchField from '../../../components/form/DebouncedSearchField';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import StaffProductCard from './StaffProductCard';

const TABS = ['active', 'archived'];

const renderCard = ({ item }) => <StaffProductCard product={item} />;

const StaffProductListScreen = ({ navigation }) => {
  const { t } = useTranslation('products');
  const [tab, setTab] = useState('active');
  const [search, setSearch] = useState('');
  const query = usePageStaffProductsInfiniteQuery({
    search,
    isArchived: tab === 'archived',
  });
  const emptyKey = search ? 'noMatch' : `staff.empty.${tab}`;

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('staff.title')} />
          <UnderlineTabs
            options={TABS.map(value => ({
              value,
              label: t(`staff.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      footer={
        <Button
          icon="plus"
          label={t('editor.new')}
          onPress={() => navigation.navigate('ProductEditor', {})}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderCard}
        header={
          <>
            <DebouncedSearchField
              placeholder={t('search')}
              onSearch={setSearch}
            />
            <OfflineNotice query={query} />
          </>
        }
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="package-variant" />}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
};

export default StaffProductListScreen;
