import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

/** Shows only while `pharmacy` does not offer the app. */
const UnavailableBanner = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');

  return pharmacy.offersApp ? null : (
    <Banner tone="warning" message={t('unavailableMessage')} />
  );
};

export default UnavailableBanner;
