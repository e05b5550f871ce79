import { View } from 'react-native';
import createThemedStyles from '../styles/createThemedStyles';
import { radii, sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A toggle by default; one of a set of exclusive choices takes `role="radio"`. */
const Chip = ({
  label,
  icon,
  isSelected = false,
  role = 'checkbox',
  onPress,
}) => {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));

export default Chip;
