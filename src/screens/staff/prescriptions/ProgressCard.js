import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useAddPrescriptionNoticeMutation,
  useSetPrescriptionReadyByMutation,
} from '../../../api/staffPrescriptions';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../styles/metrics';
import { formatDuration } from '../../../utils/dates';
import { NOTICE_ICONS } from '../../../utils/prescriptions';
import { formatReadyBy } from '../../../utils/prescriptionTexts';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';

const DELAYS_IN_MINUTES = [15, 30, 60, 180, minutesInDay, 2 * minutesInDay];

const ProgressCard = ({
  prescription: { id: prescriptionId, readyBy, notices },
}) => {
  const { t } = useTranslation('staffPrescriptions');
  const [setReadyBy] = useSetPrescriptionReadyByMutation();
  const [addNotice] = useAddPrescriptionNoticeMutation();

  const sendUpdate = (mutate, body) =>
    mutate({ prescriptionId, body })
      .unwrap()
      .then(() => showSuccessToast(t('progress.success')), showErrorToast);

  const sendDelay = minutes => {
    const time = roundToNearestMinutes(addMinutes(new Date(), minutes), {
      nearestTo: 5,
      roundingMethod: 'ceil',
    });
    return sendUpdate(setReadyBy, { readyBy: time.toISOString() });
  };

  return (
    <Card>
      <ListRow
        icon="clock-check-outline"
        tone={readyBy ? 'primary' : 'neutral'}
        title={readyBy ? formatReadyBy(readyBy) : t('progress.title')}
        subtitle={t(readyBy ? 'progress.changeHint' : 'progress.hint')}
      />
      <View style={styles.buttons}>
        {DELAYS_IN_MINUTES.map(minutes => (
          <Button
            key={minutes}
            size="compact"
            variant="tinted"
            label={formatDuration(minutes)}
            accessibilityLabel={t('progress.readyIn', {
              duration: formatDuration(minutes),
            })}
            onPress={() => sendDelay(minutes)}
            style={styles.delayButton}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {Object.keys(NOTICE_ICONS).map(kind => (
          <Button
            key={kind}
            size="compact"
            variant="secondary"
            label={t(`prescriptions:timeline.${kind}`)}
            disabled={notices.some(notice => notice.kind === kind)}
            onPress={() => sendUpdate(addNotice, { kind })}
            style={styles.noticeButton}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  delayButton: { flexGrow: 1, minWidth: '30%' },
  noticeButton: { flexGrow: 1 },
});

export default ProgressCard;
