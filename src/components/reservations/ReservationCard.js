import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { formatCollectBy, formatLine } from '../../utils/reservations';
import AppText from '../AppText';
import Card from '../Card';
import SplitRow from '../SplitRow';
import ReservationStatusBadge from './ReservationStatusBadge';
import ClampedText from '../ClampedText';

const ReservationCard = ({ reservation, title, onPress }) => {
  const { t } = useTranslation('reservations');

  return (
    <Card onPress={onPress}>
      <SplitRow>
        <ClampedText variant="bodyStrong">{title}</ClampedText>
        <ReservationStatusBadge status={reservation.status} />
      </SplitRow>
      <ClampedText variant="secondary" lineCount={3}>
        {reservation.lines.map(formatLine).join('\n')}
      </ClampedText>
      <SplitRow>
        <AppText variant="secondary" color="textMuted">
          {reservation.status === 'ready'
            ? t('collectBy', { time: formatCollectBy(reservation) })
            : t('reservedAt', {
                time: formatDayAndTime(reservation.createdAt),
              })}
        </AppText>
        <AppText variant="bodyStrong">
          {formatPrice(reservation.totalCents)}
        </AppText>
      </SplitRow>
    </Card>
  );
};

export default ReservationCard;
