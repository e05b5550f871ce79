import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ScrollScreen from '../../../components/ScrollScreen';
import TabHeader from '../../../components/TabHeader';
import { selectUser } from '../../../redux/slices/sessionSlice';
import { formatFullName } from '../../../utils/names';

const StaffPharmacyScreen = ({ navigation }) => {
  const { t } = useTranslation('pharmacies');
  const user = useSelector(selectUser);

  return (
    <ScrollScreen
      header={
        <TabHeader title={t('staff.title')} subtitle={user.pharmacyName} />
      }
    >
      <Card>
        <ListRow
          icon="account-outline"
          tone="info"
          title={t('account:title')}
          subtitle={formatFullName(user)}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
    </ScrollScreen>
  );
};

export default StaffPharmacyScreen;
