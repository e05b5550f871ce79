import { View } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import createThemedStyles from '../styles/createThemedStyles';
import { radii, sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_LABEL_WIDTH = 180;
// Seven compact chips fit one line of a card on a 390-point phone.
const COMPACT_WIDTH = 46;

/** A toggle by default; one of a set of exclusive choices takes `role="radio"`. */
const Chip = ({
  label,
  icon,
  isSelected = false,
  role = 'checkbox',
  isCompact = false,
  onPress,
}) => {
  const styles = useStyles();
  const { fontScale } = useFontScale();
  const color = isSelected ? 'surface' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.target,
        isCompact && { width: COMPACT_WIDTH * fontScale },
        isCompact && styles.compactTarget,
      ]}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          isSelected && styles.selectedChip,
        ]}
      >
        {icon && <Icon name={icon} size={18 * fontScale} color={color} />}
        <AppText
          variant="secondaryStrong"
          color={color}
          numberOfLines={1}
          style={[styles.label, { maxWidth: MAX_LABEL_WIDTH * fontScale }]}
        >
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
  compactTarget: { paddingHorizontal: 2 },
  compactChip: { paddingHorizontal: 0 },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));

export default Chip;
