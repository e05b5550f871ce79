import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetStaffPharmacyQuery } from '../../../api/pharmacies';
import Card from '../../../components/Card';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import ScrollScreen from '../../../components/ScrollScreen';
import TabHeader from '../../../components/TabHeader';
import { selectUser } from '../../../redux/slices/sessionSlice';
import { formatFullName } from '../../../utils/names';
import ClosedDayBanner from './ClosedDayBanner';
import InformationSection from './InformationSection';
import SettingsSection from './SettingsSection';
import ShopSection from './ShopSection';

const StaffPharmacyScreen = ({ navigation }) => {
  const { t } = useTranslation('pharmacies');
  const user = useSelector(selectUser);
  const query = useGetStaffPharmacyQuery();
  const pharmacy = query.currentData;

  return (
    <ScrollScreen
      header={
        <TabHeader title={t('staff.title')} subtitle={user.pharmacyName} />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <ClosedDayBanner />
      <Card>
        <ListRow
          icon="lightbulb-on-outline"
          tone="success"
          title={t('advice:title')}
          subtitle={t('advice:staffSubtitle')}
          onPress={() => navigation.navigate('StaffAdviceList')}
        />
      </Card>
      {pharmacy ? (
        <>
          <ShopSection pharmacy={pharmacy} />
          <InformationSection pharmacy={pharmacy} />
          <SettingsSection pharmacy={pharmacy} />
        </>
      ) : (
        <InlineQueryFallback query={query} />
      )}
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
