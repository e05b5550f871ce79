import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StatusBadge from '../../../components/prescriptions/StatusBadge';
import StatusProgress from '../../../components/prescriptions/StatusProgress';
import { spacing } from '../../../styles/metrics';
import { formatDayAndTime } from '../../../utils/dates';
import RepeatBadge from './RepeatBadge';

const HandlingCard = ({
  prescription: { status, handlerName, isRepeat, updatedAt },
}) => {
  const { t } = useTranslation('staffPrescriptions');
  const handler = status === 'sent' ? t('detail.unassigned') : handlerName;

  return (
    <Card>
      <View aria-live="polite" style={styles.row}>
        <StatusBadge status={status} />
        <AppText variant="secondary" color="textMuted">
          {[handler, formatDayAndTime(updatedAt)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <StatusProgress status={status} />
      {isRepeat && <RepeatBadge />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default HandlingCard;
