import { useTranslation } from 'react-i18next';

import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import DirectoryFilters from './DirectoryFilters';
import PharmacyList from './PharmacyList';
import useDirectory from './useDirectory';

const PharmacyPickerScreen = ({ navigation, route }) => {
  const { t } = useTranslation('pharmacies');
  const directory = useDirectory();

  return (
    <Screen header={<ScreenHeader title={t('picker.title')} />}>
      <DirectoryFilters directory={directory} />
      <PharmacyList
        directory={directory}
        isFavouriteFirst
        onSelect={pharmacy =>
          navigation.navigate('ConfirmSend', { ...route.params, pharmacy })
        }
      />
    </Screen>
  );
};

export default PharmacyPickerScreen;
