import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import FramingGuide from '../../../components/FramingGuide';
import useAdapters from '../../../hooks/useAdapters';
import usePermission from '../../../hooks/usePermission';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii } from '../../../styles/metrics';

const ScannerPanel = ({ onScan }) => {
  const { t } = useTranslation('codes');
  const styles = useStyles();
  const { codeScanner, permissions } = useAdapters();
  const isFocused = useIsFocused();
  const permission = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (permission && permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        title={t('denied.title')}
        message={t('denied.message')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: permissions.openSettings,
        }}
      />
    );
  }
  if (isUnavailable) {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        message={t('unavailable')}
      />
    );
  }

  return (
    <>
      <View style={styles.preview}>
        {permission && (
          <codeScanner.CodeScannerView
            isActive={isFocused}
            onScan={onScan}
            onUnavailable={() => setIsUnavailable(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FramingGuide />
      </View>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('hint')}
      </AppText>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flexGrow: 1,
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.black,
  },
}));

export default ScannerPanel;
