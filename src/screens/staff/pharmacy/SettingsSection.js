import { useTranslation } from 'react-i18next';

import SettingSwitch from './SettingSwitch';
import RowGroup from '../../../components/RowGroup';

const SettingsSection = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');

  return (
    <RowGroup title={t('settings.title')}>
      <SettingSwitch name="offersApp" value={pharmacy.offersApp} />
      <SettingSwitch name="loyaltyEnabled" value={pharmacy.loyaltyEnabled} />
    </RowGroup>
  );
};

export default SettingsSection;
