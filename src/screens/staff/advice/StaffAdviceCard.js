import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { spacing } from '../../../styles/metrics';
import { formatDay, formatDayAndTime } from '../../../utils/dates';
import ClampedText from '../../../components/ClampedText';

const STATUS_BADGES = {
  scheduled: { tone: 'info', icon: 'clock-outline' },
  published: { tone: 'success', icon: 'check-circle' },
  expired: { tone: 'neutral', icon: 'eye-off-outline' },
};

const formatPeriod = ({ publishedAt, expiresAt }) =>
  expiresAt
    ? `${formatDay(publishedAt)} – ${formatDay(expiresAt)}`
    : formatDayAndTime(publishedAt);

const StaffAdviceCard = ({ advice, onPress }) => {
  const { t } = useTranslation('advice');
  const status = t(`statuses.${advice.status}`);
  const period = formatPeriod(advice);

  return (
    <Card
      accessibilityLabel={[advice.title, status, period].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <ClampedText variant="bodyStrong">{advice.title}</ClampedText>
      <ClampedText variant="secondary" color="textMuted">
        {advice.body.replace(/\s+/g, ' ')}
      </ClampedText>
      <View style={styles.status}>
        <Badge {...STATUS_BADGES[advice.status]} label={status} />
        <AppText variant="secondary" color="textMuted">
          {period}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});

export default StaffAdviceCard;
