import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import usePendingAction from '../hooks/usePendingAction';
import { radii, sizes, spacing } from '../styles/metrics';
import useTheme from '../styles/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_TOKENS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { border: 'inputBorder', foreground: 'text' },
  tinted: { background: 'primaryTint', foreground: 'primaryText' },
  text: { foreground: 'primaryText' },
  danger: { background: 'danger', foreground: 'surface' },
  dangerText: { foreground: 'danger' },
};

const getDisabledTokens = ({ background, border }) => ({
  background: background && 'border',
  border: border && 'border',
  foreground: 'textMuted',
});

/** Shows progress and ignores presses while a promise returned by `onPress` is pending. */
const Button = ({
  label,
  detail,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  onPress,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { isLargeText } = useFontScale();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const tokens = VARIANT_TOKENS[variant];
  const {
    foreground,
    background = 'transparent',
    border = 'transparent',
  } = disabled ? getDisabledTokens(tokens) : tokens;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      <View
        style={[
          styles.content,
          detail && styles.splitContent,
          isBusy && styles.hidden,
        ]}
      >
        {icon && !isLargeText && (
          <Icon name={icon} size={20} color={foreground} />
        )}
        <AppText
          variant="bodyStrong"
          color={foreground}
          align={detail ? 'left' : 'center'}
          style={[styles.label, size === 'compact' && styles.compactLabel]}
        >
          {label}
        </AppText>
        {detail && (
          <AppText variant="heading" color={foreground}>
            {detail}
          </AppText>
        )}
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.control, borderRadius: radii.card },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.compact },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  splitContent: { justifyContent: 'space-between' },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, fontSize: 17 },
  compactLabel: { fontSize: 15 },
});

export default Button;
