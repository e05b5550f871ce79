import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import useFontScale from '../../hooks/useFontScale';
import createThemedStyles from '../../styles/createThemedStyles';
import { durations, sizes, spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import AppText from '../AppText';

/** Rests on the field's first line, and moves onto its top border when `isFloating`. */
const FloatingLabel = ({ label, color, isFloating, isBold }) => {
  const styles = useStyles();
  const { fontScale } = useFontScale();
  const lineGrowth = typography.body.lineHeight * (fontScale - 1);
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
