import { useTranslation } from 'react-i18next';

import HealthScreen from '../screens/patient/health/HealthScreen';
import HomeScreen from '../screens/patient/home/HomeScreen';
import DirectoryScreen from '../screens/patient/pharmacies/DirectoryScreen';
import PrescriptionListScreen from '../screens/patient/prescriptions/PrescriptionListScreen';
import ScreenTabs from './ScreenTabs';
import useNotificationPress from './useNotificationPress';

const PatientTabs = () => {
  const { t } = useTranslation();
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
      ]}
    />
  );
};

export default PatientTabs;
