import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import SectionHeader from '../../../components/SectionHeader';
import SettingSwitch from './SettingSwitch';

const SettingsSection = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');

  return (
    <>
      <SectionHeader title={t('settings.title')} />
      <Card>
        <SettingSwitch name="offersApp" value={pharmacy.offersApp} />
        <Divider />
        <SettingSwitch name="loyaltyEnabled" value={pharmacy.loyaltyEnabled} />
      </Card>
    </>
  );
};

export default SettingsSection;
