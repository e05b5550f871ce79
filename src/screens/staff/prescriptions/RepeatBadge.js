import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';

const RepeatBadge = () => {
  const { t } = useTranslation('staffPrescriptions');

  return <Badge tone="info" icon="repeat" label={t('repeat')} />;
};

export default RepeatBadge;
