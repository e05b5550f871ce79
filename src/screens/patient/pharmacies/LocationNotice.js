import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import useAdapters from '../../../hooks/useAdapters';

/** Says why the list is alphabetical. */
const LocationNotice = ({ status }) => {
  const { t } = useTranslation('pharmacies');
  const { permissions } = useAdapters();
  if (status !== 'denied' && status !== 'unavailable') {
    return null;
  }

  return (
    <Banner
      icon="map-marker-off-outline"
      message={t(`location.${status}`)}
      action={
        status === 'denied' && {
          label: t('location.allow'),
          onPress: permissions.openSettings,
        }
      }
    />
  );
};

export default LocationNotice;
