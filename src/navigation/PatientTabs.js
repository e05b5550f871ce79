import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUnreadMessageCount } from '../redux/selectors/messages';
import HealthScreen from '../screens/patient/health/HealthScreen';
import HomeScreen from '../screens/patient/home/HomeScreen';
import ThreadListScreen from '../screens/patient/messaging/ThreadListScreen';
import DirectoryScreen from '../screens/patient/pharmacies/DirectoryScreen';
import PrescriptionListScreen from '../screens/patient/prescriptions/PrescriptionListScreen';
import ScreenTabs from './ScreenTabs';
import useNotificationPress from './useNotificationPress';

const PatientTabs = () => {
  const { t } = useTranslation();
  const unreadMessageCount = useSelector(selectUnreadMessageCount);
  useNotificationPress();

  return (
    <ScreenTabs
      tabs={[
        {
          name: 'Home',
          component: HomeScreen,
          title: t('home:title'),
          icon: 'home-variant-outline',
          selectedIcon: 'home-variant',
        },
        {
          name: 'Prescriptions',
          component: PrescriptionListScreen,
          title: t('prescriptions:list.title'),
          icon: 'file-document-outline',
          selectedIcon: 'file-document',
        },
        {
          name: 'Pharmacies',
          component: DirectoryScreen,
          title: t('pharmacies:directory.title'),
          icon: 'map-marker-outline',
          selectedIcon: 'map-marker',
        },
        {
          name: 'Health',
          component: HealthScreen,
          title: t('health:tabTitle'),
          icon: 'heart-outline',
          selectedIcon: 'heart',
        },
        {
          name: 'Messages',
          component: ThreadListScreen,
          title: t('messaging:title'),
          icon: 'message-text-outline',
          selectedIcon: 'message-text',
          tabBarBadge: unreadMessageCount,
        },
      ]}
    />
  );
};

export default PatientTabs;
