import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const SharingBadge = ({ isShared }) => {
  const { t } = useTranslation('sharing');

  return isShared ? (
    <Badge tone="success" icon="eye-outline" label={t('shared')} />
  ) : (
    <Badge icon="lock-outline" label={t('notShared')} />
  );
};

export default SharingBadge;
