import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import useOpenPharmacy from '../../../hooks/useOpenPharmacy';
import DirectoryFilters from './DirectoryFilters';
import PharmacyList from './PharmacyList';
import PharmacyMap from './PharmacyMap';
import useDirectory from './useDirectory';
import HeaderButton from '../../../components/HeaderButton';

const DirectoryScreen = () => {
  const { t } = useTranslation('pharmacies');
  const directory = useDirectory();
  const openPharmacy = useOpenPharmacy();
  const [isMapVisible, setIsMapVisible] = useState(false);

  return (
    <Screen
      header={
        <TabHeader
          title={t('directory.title')}
          actions={
            <HeaderButton
              variant="tinted"
              icon={isMapVisible ? 'format-list-bulleted' : 'map-outline'}
              label={t(isMapVisible ? 'directory.list' : 'directory.map')}
              onPress={() => setIsMapVisible(!isMapVisible)}
            />
          }
        />
      }
    >
      <DirectoryFilters directory={directory} />
      {isMapVisible ? (
        <PharmacyMap directory={directory} />
      ) : (
        <PharmacyList directory={directory} onSelect={openPharmacy} />
      )}
    </Screen>
  );
};

export default DirectoryScreen;
