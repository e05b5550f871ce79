import { useTranslation } from 'react-i18next';

import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import DirectoryFilters from './DirectoryFilters';
import PharmacyList from './PharmacyList';
import useDirectory from './useDirectory';

/** Hands the chosen pharmacy back to `route.params.returnRoute`, or on to the send confirmation. */
const PharmacyPickerScreen = ({ navigation, route }) => {
  const { t } = useTranslation('pharmacies');
  const directory = useDirectory();
  const returnRoute = route.params?.returnRoute;

  const selectPharmacy = pharmacy =>
    returnRoute
      ? navigation.popTo(returnRoute, { pharmacy })
      : navigation.navigate('ConfirmSend', { ...route.params, pharmacy });

  return (
    <Screen header={<ScreenHeader title={t('picker.title')} />}>
      <DirectoryFilters directory={directory} />
      <PharmacyList
        directory={directory}
        isFavouriteFirst
        onSelect={selectPharmacy}
      />
    </Screen>
  );
};

export default PharmacyPickerScreen;
