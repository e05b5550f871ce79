import { useTranslation } from 'react-i18next';

import StaffInboxScreen from '../screens/staff/prescriptions/StaffInboxScreen';
import StaffPharmacyScreen from '../screens/staff/pharmacy/StaffPharmacyScreen';
import ScreenTabs from './ScreenTabs';
import useNotificationPress from './useNotificationPress';

const StaffTabs = () => {
  const { t } = useTranslation();
  useNotificationPress();

  return (
    <ScreenTabs
      tabs={[
        {
          name: 'StaffInbox',
          component: StaffInboxScreen,
          title: t('staffPrescriptions:inbox.title'),
          icon: 'inbox-arrow-down-outline',
          selectedIcon: 'inbox-arrow-down',
        },
        {
          name: 'StaffPharmacy',
          component: StaffPharmacyScreen,
          title: t('pharmacies:staff.title'),
          icon: 'storefront-outline',
          selectedIcon: 'storefront',
        },
      ]}
    />
  );
};

export default StaffTabs;
