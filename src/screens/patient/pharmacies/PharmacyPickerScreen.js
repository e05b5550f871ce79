import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagePharmaciesInfiniteQuery } from '../../../api/pharmacies';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/form/SearchField';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import useDebouncedValue from '../../../hooks/useDebouncedValue';

const PharmacyPickerScreen = ({ navigation, route }) => {
  const { t } = useTranslation('pharmacies');
  const [searchText, setSearchText] = useState('');
  const query = usePagePharmaciesInfiniteQuery({
    search: useDebouncedValue(searchText).trim() || undefined,
  });

  const renderPharmacy = ({ item: pharmacy }) => (
    <Card>
      {pharmacy.offersApp ? (
        <ListRow
          icon="hospital-box-outline"
          tone="success"
          title={pharmacy.name}
          subtitle={`${pharmacy.street}, ${pharmacy.postcode} ${pharmacy.city}`}
          onPress={() =>
            navigation.navigate('ConfirmSend', { ...route.params, pharmacy })
          }
        />
      ) : (
        <ListRow
          icon="hospital-box-outline"
          tone="neutral"
          title={pharmacy.name}
          subtitle={t('unavailable')}
        />
      )}
    </Card>
  );

  return (
    <Screen header={<ScreenHeader title={t('picker.title')} />}>
      <PagedList
        query={query}
        renderItem={renderPharmacy}
        header={
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('search')}
          />
        }
        empty={
          <EmptyState
            illustration={
              <SpotIllustration icon="map-search-outline" tone="primary" />
            }
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          />
        }
      />
    </Screen>
  );
};

export default PharmacyPickerScreen;
