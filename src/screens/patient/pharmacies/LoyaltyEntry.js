import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import useLoyaltyCardsQuery from '../../../hooks/useLoyaltyCardsQuery';

const LoyaltyEntry = ({ pharmacy }) => {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();
  const card = useLoyaltyCardsQuery().currentData?.find(
    ({ pharmacyId }) => pharmacyId === pharmacy.id,
  );

  if (!pharmacy.loyaltyEnabled || !(pharmacy.offersApp || card)) {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="star-four-points-outline"
        tone="primary"
        title={t('title')}
        subtitle={card ? t('points', { count: card.points }) : t('rate')}
        onPress={() =>
          navigation.navigate('LoyaltyCard', { pharmacyId: pharmacy.id })
        }
      />
    </Card>
  );
};

export default LoyaltyEntry;
