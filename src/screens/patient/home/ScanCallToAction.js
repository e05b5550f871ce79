import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import GradientCard from '../../../components/GradientCard';
import Icon from '../../../components/Icon';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import useFontScale from '../../../hooks/useFontScale';

const ScanCallToAction = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const styles = useStyles();
  const { isLargeText } = useFontScale();

  return (
    <GradientCard
      accessibilityLabel={t('scan.title')}
      onPress={() => navigation.navigate('ScanCamera')}
    >
      <View style={styles.row}>
        {!isLargeText && (
          <View style={styles.tile}>
            <Icon name="line-scan" color="onPrimary" />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="heading" color="onPrimary">
            {t('scan.title')}
          </AppText>
          <AppText variant="secondary" color="onPrimary">
            {t('scan.subtitle')}
          </AppText>
        </View>
        <Icon name="arrow-right" color="onPrimary" />
      </View>
    </GradientCard>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  text: { flex: 1 },
}));

export default ScanCallToAction;
