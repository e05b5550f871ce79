import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import useAdapters from '../../../hooks/useAdapters';
import { spacing } from '../../../styles/metrics';
import { getTodayDate } from '../../../utils/dates';
import { buildHealthSummaryHtml } from '../../../utils/healthSummary';
import { showErrorToast } from '../../../utils/toasts';

const HealthShortcuts = ({ profile, records }) => {
  const { t } = useTranslation('health');
  const { printer, sharing } = useAdapters();
  const navigation = useNavigation();

  const shareSummary = async () => {
    const today = getTodayDate();
    const html = buildHealthSummaryHtml(profile, records, today);
    await sharing.shareFile({
      name: t('summary.fileName', { date: today }),
      mimeType: 'application/pdf',
      content: await printer.printToPdf(html),
    });
  };

  return (
    <View style={styles.row}>
      <Button
        variant="tinted"
        size="compact"
        icon="alarm"
        label={t('doses:todayDoses')}
        onPress={() => navigation.navigate('Today')}
        style={styles.button}
      />
      <Button
        variant="tinted"
        size="compact"
        icon="file-export-outline"
        label={t('summary.action')}
        onPress={() => shareSummary().catch(showErrorToast)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default HealthShortcuts;
