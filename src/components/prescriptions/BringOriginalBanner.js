import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

const BringOriginalBanner = () => {
  const { t } = useTranslation('prescriptions');

  return (
    <Banner
      tone="info"
      icon="information-outline"
      message={t('bringOriginal')}
    />
  );
};

export default BringOriginalBanner;
