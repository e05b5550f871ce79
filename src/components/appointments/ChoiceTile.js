import createThemedStyles from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/metrics';
import Touchable from '../Touchable';

/** One of a set of days or times. Selected, its content needs the colour `onPrimary`. */
const ChoiceTile = ({ isSelected, isFlat, style, ...touchableProps }) => {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.tile,
        !isFlat && styles.outlined,
        !isFlat && !touchableProps.disabled && styles.filled,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export default ChoiceTile;
