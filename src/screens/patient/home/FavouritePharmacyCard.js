import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetFavouriteDetailQuery } from '../../../api/pharmacies';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import PharmacyActions from '../../../components/pharmacies/PharmacyActions';
import PharmacySummary from '../../../components/pharmacies/PharmacySummary';
import UnavailableBanner from '../../../components/pharmacies/UnavailableBanner';
import SectionHeader from '../../../components/SectionHeader';
import useFavouritePharmacy from '../../../hooks/useFavouritePharmacy';

const FavouritePharmacyCard = () => {
  const { t } = useTranslation('pharmacies');
  const navigation = useNavigation();
  const pharmacy = useFavouritePharmacy();
  // Keeps the offline record of the detail screen current.
  useGetFavouriteDetailQuery({ pharmacyId: pharmacy?.id }, { skip: !pharmacy });

  return (
    <>
      <SectionHeader title={t('favourite.title')} />
      {pharmacy ? (
        <Card>
          <PharmacySummary pharmacy={pharmacy} style={styles.summary} />
          <UnavailableBanner pharmacy={pharmacy} />
          <PharmacyActions pharmacy={pharmacy} />
        </Card>
      ) : (
        <Card>
          <ListRow
            icon="heart-outline"
            tone="primary"
            title={t('favourite.emptyTitle')}
            subtitle={t('favourite.emptyMessage')}
            onPress={() => navigation.navigate('Pharmacies')}
          />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { padding: 0 },
});

export default FavouritePharmacyCard;
