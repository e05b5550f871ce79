import AppTextInput from '../../../components/form/AppTextInput';
import createThemedStyles from '../../../styles/createThemedStyles';
import { sizes, spacing } from '../../../styles/metrics';

const MAX_HEIGHT = 140;

/** A multiline TextInput without a fixed height grows with its text, up to `maxHeight`. */
const GrowingInput = ({ label, value, onChangeText }) => {
  const styles = useStyles();

  return (
    <AppTextInput
      multiline
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      style={styles.input}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
  },
}));

export default GrowingInput;
