import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import createThemedStyles from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';

/** A bar under the header of a thread. */
const PrivacyNotice = () => {
  const { t } = useTranslation('messaging');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="lock-outline" size={20} color="textMuted" />
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {t('thread.notice')}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  text: { flex: 1 },
}));

export default PrivacyNotice;
