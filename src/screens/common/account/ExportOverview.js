import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import DataCategories from './DataCategories';

const BYTES_PER_MEGABYTE = 1_000_000;

const ExportOverview = ({ estimatedBytes }) => {
  const { t } = useTranslation('privacy');
  const megabytes = Math.round(estimatedBytes / BYTES_PER_MEGABYTE);

  return (
    <>
      <AppText role="heading" variant="title">
        {t('export.heading')}
      </AppText>
      <AppText color="textMuted">{t('export.introduction')}</AppText>
      <DataCategories
        title={t('export.contents')}
        footnote={
          megabytes > 0
            ? t('export.size', { megabytes })
            : t('export.smallSize')
        }
      />
      <Banner
        tone="warning"
        icon="lock-open-outline"
        message={t('export.warning')}
      />
    </>
  );
};

export default ExportOverview;
