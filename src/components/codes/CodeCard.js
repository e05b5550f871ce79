import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import createThemedStyles from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/metrics';
import { buildQrPayload, formatCode } from '../../utils/codes';
import AppText from '../AppText';
import { MAX_DISPLAY_FONT_SCALE } from '../../styles/typography';

// The standard asks for 4 blank modules around a symbol, which here is 25 modules wide.
const QUIET_ZONE_RATIO = 4 / 25;

/** A QR code, black on white in both themes, above its typeable text. */
const CodeCard = ({ kind, code, isCompact = false }) => {
  const { t } = useTranslation('codes');
  const styles = useStyles();
  const size = isCompact ? 112 : 176;

  return (
    <View
      accessible
      role="img"
      aria-label={t('qrLabel', { code: [...code].join(' ') })}
      style={[
        styles.card,
        {
          paddingTop: size * QUIET_ZONE_RATIO,
          paddingHorizontal: size * QUIET_ZONE_RATIO,
          gap: size * QUIET_ZONE_RATIO - spacing.xs,
        },
      ]}
    >
      <QRCode value={buildQrPayload(kind, code)} size={size} />
      <AppText
        variant={isCompact ? 'bodyStrong' : 'title'}
        color="black"
        align="center"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.code}
      >
        {formatCode(code)}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  code: { letterSpacing: 1.5 },
}));

export default CodeCard;
