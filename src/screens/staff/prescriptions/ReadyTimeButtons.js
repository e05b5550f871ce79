import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetStaffPharmacyQuery } from '../../../api/pharmacies';
import Button from '../../../components/Button';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import useNow from '../../../hooks/useNow';
import { spacing } from '../../../styles/metrics';
import { formatDayAndTime, formatDuration } from '../../../utils/dates';
import { formatReadyBy } from '../../../utils/prescriptionTexts';
import { listReadyTimes } from '../../../utils/readyTimes';
import { capitalizeText } from '../../../utils/text';

const ReadyTimeButtons = ({ onSelect }) => {
  const { t } = useTranslation('staffPrescriptions');
  const query = useGetStaffPharmacyQuery();
  const now = useNow();

  if (!query.currentData) {
    return <InlineQueryFallback query={query} />;
  }

  const getLabels = ({ readyBy, delayMinutes }) =>
    delayMinutes
      ? {
          label: formatDuration(delayMinutes),
          accessibilityLabel: t('progress.readyIn', {
            duration: formatDuration(delayMinutes),
          }),
        }
      : {
          label: capitalizeText(formatDayAndTime(readyBy)),
          accessibilityLabel: formatReadyBy(readyBy),
        };

  return (
    <View style={styles.buttons}>
      {listReadyTimes(query.currentData, now).map(time => (
        <Button
          key={time.delayMinutes ?? time.readyBy}
          size="compact"
          variant="tinted"
          {...getLabels(time)}
          onPress={() => onSelect(time.readyBy)}
          style={styles.button}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '30%' },
});

export default ReadyTimeButtons;
