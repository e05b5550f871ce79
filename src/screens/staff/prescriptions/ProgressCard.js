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
import { NOTICE_ICONS } from '../../../utils/prescriptions';
import { formatReadyBy } from '../../../utils/prescriptionTexts';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';
import ReadyTimeButtons from './ReadyTimeButtons';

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

  return (
    <Card>
      <ListRow
        icon="clock-check-outline"
        tone={readyBy ? 'primary' : 'neutral'}
        title={readyBy ? formatReadyBy(readyBy) : t('progress.title')}
        subtitle={t(readyBy ? 'progress.changeHint' : 'progress.hint')}
      />
      <ReadyTimeButtons
        onSelect={time => sendUpdate(setReadyBy, { readyBy: time })}
      />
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
  noticeButton: { flexGrow: 1 },
});

export default ProgressCard;
