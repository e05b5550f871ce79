import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import useIsExpired from '../../../hooks/useIsExpired';
import { formatDayAndTimeParts } from '../../../utils/dates';

const DeadlineNote = ({ cancelUntil }) => {
  const { t } = useTranslation('appointments');
  const hasPassed = useIsExpired(cancelUntil);

  return (
    <AppText variant="secondary" color="textMuted">
      {hasPassed
        ? t('deadline.tooClose')
        : t('deadline.until', formatDayAndTimeParts(cancelUntil))}
    </AppText>
  );
};

export default DeadlineNote;
