import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ReservationStatusBadge from '../../../components/reservations/ReservationStatusBadge';
import SplitRow from '../../../components/SplitRow';
import StepProgress from '../../../components/StepProgress';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { formatCode } from '../../../utils/codes';
import {
  formatCollectBy,
  OPEN_STATUSES,
  STATUS_APPEARANCE,
} from '../../../utils/reservations';

const STEPS = [...OPEN_STATUSES, 'collected'];

const ProgressCard = ({ reservation }) => {
  const { t } = useTranslation('reservations');
  const { status, pickupCode } = reservation;
  useAnnouncement(t(`statuses.${status}.label`));

  return (
    <Card>
      <SplitRow>
        <ReservationStatusBadge status={status} />
        <AppText variant="bodyStrong">
          {t('pickupCode', { code: formatCode(pickupCode) })}
        </AppText>
      </SplitRow>
      {STEPS.includes(status) && (
        <StepProgress
          stepCount={STEPS.length}
          completedCount={STEPS.indexOf(status) + 1}
          tone={STATUS_APPEARANCE[status].tone}
        />
      )}
      {status === 'ready' && (
        <AppText variant="secondary" color="textMuted">
          {t('collectBy', { time: formatCollectBy(reservation) })}
        </AppText>
      )}
    </Card>
  );
};

export default ProgressCard;
