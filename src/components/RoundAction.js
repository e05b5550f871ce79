import { StyleSheet } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import { radii, spacing } from '../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** Several of these share the width of a row: equally, or by their labels with large text. */
const RoundAction = ({ icon, label, disabled, onPress }) => {
  const { isLargeText } = useFontScale();
  return (
    <Touchable
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, !isLargeText && styles.equalAction]}
    >
      <IconTile
        icon={icon}
        tone={disabled ? 'neutral' : 'primary'}
        style={styles.circle}
      />
      <AppText
        variant="captionStrong"
        color={disabled ? 'textMuted' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  equalAction: { flexBasis: 0 },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  circle: { borderRadius: radii.pill },
  label: { fontSize: 13, lineHeight: 20 },
});

export default RoundAction;
