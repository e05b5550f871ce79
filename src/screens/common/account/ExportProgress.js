import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import ProgressBar from '../../../components/ProgressBar';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { spacing } from '../../../styles/metrics';

const ExportProgress = ({ percent }) => {
  const { t } = useTranslation('privacy');
  const title = t('export.progressTitle');
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<SpotIllustration icon="tray-arrow-down" />}
      title={title}
      message={t('export.progressMessage')}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <ProgressBar percent={percent} />
        <AppText variant="bodyStrong" align="center">
          {t('export.percent', { percent })}
        </AppText>
      </View>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.sm },
});

export default ExportProgress;
