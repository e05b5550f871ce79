import { StyleSheet, View } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import { radii, spacing } from '../styles/metrics';
import { toneTokens } from '../styles/themes';
import useTheme from '../styles/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import TextLink from './TextLink';

// Equals the line height, so the icon is centred on the first line.
const ICON_SIZE = 20;

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

const Banner = ({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  style,
  ...viewProps
}) => {
  const { tones } = useTheme();
  const { fontScale } = useFontScale();
  const { foreground } = toneTokens[tone];

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tones[tone].background },
        style,
      ]}
      {...viewProps}
    >
      <Icon
        name={icon}
        size={ICON_SIZE}
        color={foreground}
        style={{ marginTop: (ICON_SIZE * (fontScale - 1)) / 2 }}
      />
      <View style={styles.content}>
        {title ? (
          <AppText variant="secondaryStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <TextLink
            {...action}
            color={tone === 'neutral' ? 'primaryText' : foreground}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1 },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});

export default Banner;
