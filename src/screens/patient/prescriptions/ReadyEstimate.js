import { useTranslation } from 'react-i18next';

import { useGetPreparationTimeQuery } from '../../../api/prescriptions';
import Banner from '../../../components/Banner';
import useNow from '../../../hooks/useNow';
import { findOpenNotice, NOTICE_ICONS } from '../../../utils/prescriptions';
import {
  formatPreparationTime,
  formatReadyBy,
} from '../../../utils/prescriptionTexts';

/** Shows the time that staff gave, or else their latest notice, or else the pharmacy's usual time. */
const ReadyEstimate = ({ prescription }) => {
  const { pharmacyId, readyBy, notices } = prescription;
  const { t } = useTranslation('prescriptions');
  const now = useNow();
  const { currentData: usualTime } = useGetPreparationTimeQuery(
    { pharmacyId },
    { skip: Boolean(readyBy) || notices.length > 0 },
  );
  const notice = findOpenNotice(prescription);

  if (readyBy) {
    const isLate = new Date(readyBy) < now;
    return (
      <Banner
        aria-live="polite"
        tone={isLate ? 'warning' : 'primary'}
        icon="clock-check-outline"
        title={formatReadyBy(readyBy)}
        message={t(isLate ? 'estimate.late' : 'estimate.fromStaff')}
      />
    );
  }
  if (notice) {
    return (
      <Banner
        aria-live="polite"
        tone="warning"
        icon={NOTICE_ICONS[notice.kind]}
        message={t(`noticeExplanation.${notice.kind}`)}
      />
    );
  }
  return usualTime?.medianMinutes ? (
    <Banner
      icon="clock-outline"
      title={t('estimate.usual', {
        duration: formatPreparationTime(usualTime.medianMinutes),
      })}
      message={t('estimate.usualHint')}
    />
  ) : null;
};

export default ReadyEstimate;
