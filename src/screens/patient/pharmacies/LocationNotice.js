import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import useAdapters from '../../../hooks/useAdapters';

/** Says why the list is alphabetical: `status` is 'denied' or 'unavailable'. */
const LocationNotice = ({ status }) => {
  const { t } = useTranslation('pharmacies');
  const { permissions } = useAdapters();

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
