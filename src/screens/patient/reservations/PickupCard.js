import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CodeCard from '../../../components/codes/CodeCard';
import ReservationStatusBadge from '../../../components/reservations/ReservationStatusBadge';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { spacing } from '../../../styles/metrics';
import { formatCollectBy, isOpen } from '../../../utils/reservations';

const PickupCard = ({ reservation }) => {
  const { t } = useTranslation('reservations');
  const { status } = reservation;
  const title = t(`statuses.${status}.title`);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <ReservationStatusBadge status={status} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center">
        {t(`statuses.${status}.message`, {
          time: formatCollectBy(reservation),
        })}
      </AppText>
      {isOpen(reservation) && (
        <CodeCard kind="pickup" code={reservation.pickupCode} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
});

export default PickupCard;
