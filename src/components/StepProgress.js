import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../styles/metrics';
import useTheme from '../styles/useTheme';

/** Decorative: the status beside it says the same in words. */
const StepProgress = ({ stepCount, completedCount, tone = 'primary' }) => {
  const { colors, tones } = useTheme();
  const completedColor =
    tone === 'primary' ? colors.primary : tones[tone].foreground;

  return (
    <View aria-hidden style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            {
              backgroundColor:
                index < completedCount ? completedColor : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill },
});

export default StepProgress;
