import { useTranslation } from 'react-i18next';

import { useUnblockPeriodMutation } from '../../../api/appointments';
import Banner from '../../../components/Banner';
import { formatTimeRange } from '../../../utils/appointments';
import { formatOffsetDayAndTime, getOffsetDate } from '../../../utils/dates';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';

const formatPeriod = ({ startsAt, endsAt }) =>
  getOffsetDate(startsAt) === getOffsetDate(endsAt)
    ? formatTimeRange({ startsAt, endsAt })
    : [startsAt, endsAt].map(formatOffsetDayAndTime).join(' – ');

const BlockedPeriodBanner = ({ period }) => {
  const { t } = useTranslation('agenda');
  const [unblockPeriod] = useUnblockPeriodMutation();

  const submitUnblock = () =>
    unblockPeriod({ periodId: period.id })
      .unwrap()
      .then(() => showSuccessToast(t('block.unblocked')), showErrorToast);

  return (
    <Banner
      tone="warning"
      icon="calendar-lock-outline"
      title={t('block.blocked', { period: formatPeriod(period) })}
      action={{ label: t('block.unblock'), onPress: submitUnblock }}
    />
  );
};

export default BlockedPeriodBanner;
