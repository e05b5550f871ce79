import { StyleSheet, View } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import { radii, spacing } from '../styles/metrics';
import { toneTokens } from '../styles/themes';
import useTheme from '../styles/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ tone = 'neutral', icon, label, style }) => {
  const { tones } = useTheme();
  const { fontScale } = useFontScale();
  const { foreground } = toneTokens[tone];

  // The outer row keeps the badge at its content's width inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon name={icon} size={14 * fontScale} color={foreground} />}
        <AppText
          variant="captionStrong"
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});

export default Badge;
