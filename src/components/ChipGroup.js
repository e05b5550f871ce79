import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../styles/metrics';
import Chip from './Chip';
import { formatOptionLabel } from './formatOptionLabel';

/** One line of exclusive choices, which scrolls through the padding of its parent. */
const ChipGroup = ({ options, value, onChange, accessibilityLabel, style }) => (
  <ScrollView
    role="radiogroup"
    aria-label={accessibilityLabel}
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.group, style]}
    contentContainerStyle={styles.chips}
  >
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={formatOptionLabel(option)}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  group: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ChipGroup;
