import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import createThemedStyles from '../../styles/createThemedStyles';
import { durations, sizes, spacing } from '../../styles/metrics';
import { MAX_FONT_SCALE, typography } from '../../styles/typography';
import AppText from '../AppText';

// The label has one line, and a long one is truncated beyond this scale.
const MAX_LABEL_FONT_SCALE = 1.5;

/** Rests on the field's first line, and moves onto its top border when `isFloating`. */
const FloatingLabel = ({ label, color, isFloating, isBold }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineGrowth =
    typography.body.lineHeight * (Math.min(fontScale, MAX_FONT_SCALE) - 1);
  const offset = isFloating ? 0 : (sizes.control + lineGrowth) / 2;
  const floatingVariant = isBold ? 'captionStrong' : 'caption';

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(offset, { duration: durations.short }) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.container, positionStyle]}>
      <View style={styles.label}>
        {isFloating && <View style={styles.borderMask} />}
        <AppText
          variant={isFloating ? floatingVariant : 'body'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    top: -sizes.control / 2,
    left: spacing.md,
    right: spacing.md,
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, paddingHorizontal: spacing.xs },
  // Covers only the border, so the label suits any background around the field.
  borderMask: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    height: 3,
    marginTop: -0.5,
    backgroundColor: colors.surface,
  },
}));

export default FloatingLabel;
