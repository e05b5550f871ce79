import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import createThemedStyles from '../styles/createThemedStyles';
import { durations, radii, sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import IconTile from './IconTile';

const ToastCard = ({ icon, tone, text1, isVisible }) => {
  const styles = useStyles();

  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={36} />
      <AppText variant="secondaryStrong" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
};

const toastConfig = {
  success: props => <ToastCard {...props} icon="check-circle" tone="success" />,
  info: props => <ToastCard {...props} icon="information" tone="info" />,
  error: props => <ToastCard {...props} icon="alert-circle" tone="danger" />,
};

/** The host of `utils/toasts`. Toasts sit below the header, so they never cover its buttons. */
const AppToast = () => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={toastConfig}
      animationConfig={{
        type: 'timing',
        duration: isMotionReduced ? 0 : durations.medium,
      }}
      topOffset={insets.top + sizes.header + spacing.xs}
    />
  );
};

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.neutralTint : colors.surface,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  message: { flex: 1 },
}));

export default AppToast;
