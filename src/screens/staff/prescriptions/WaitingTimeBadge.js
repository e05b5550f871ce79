import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import useNow from '../../../hooks/useNow';
import { formatDuration } from '../../../utils/dates';

const WARNING_MINUTES = 15;
const DANGER_MINUTES = 30;

const getWaitingTone = minutes => {
  if (minutes >= DANGER_MINUTES) {
    return 'danger';
  }
  return minutes >= WARNING_MINUTES ? 'warning' : 'neutral';
};

/** The time since sending or, for a ready prescription, the time that it has awaited collection. */
const WaitingTimeBadge = ({ prescription: { status, sentAt, updatedAt } }) => {
  const { t } = useTranslation('staffPrescriptions');
  const isReady = status === 'ready';
  const minutes = differenceInMinutes(useNow(), isReady ? updatedAt : sentAt);

  if (minutes < 1) {
    return <Badge tone="info" label={t('inbox.justNow')} />;
  }
  return (
    <Badge
      tone={isReady ? 'neutral' : getWaitingTone(minutes)}
      icon="clock-outline"
      label={formatDuration(minutes)}
    />
  );
};

export default WaitingTimeBadge;
