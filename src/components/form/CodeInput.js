import { StyleSheet, View } from 'react-native';
import useFocusState from '../../hooks/useFocusState';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/metrics';
import useTheme from '../../styles/useTheme';
import { CODE_LENGTH } from '../../utils/credentialRules';
import AppText from '../AppText';
import AppTextInput from './AppTextInput';
import FieldMessage from './FieldMessage';
import { getOutlineColor } from './getOutlineColor';

/**
 * Digits that are added to a full `previousCode` start a new code. The input has
 * no `maxLength`, which would truncate a pasted "123 456" before its space is removed.
 */
const parseCode = ({ text, previousCode, length }) => {
  const digits = text.replace(/\D/g, '');
  const isNewCode =
    previousCode.length === length &&
    digits.length > length &&
    digits.startsWith(previousCode);
  return (isNewCode ? digits.slice(length) : digits).slice(0, length);
};

/** One invisible input lies over the digit cells, so paste and one-time-code autofill work. */
const CodeInput = ({
  label,
  value,
  onChangeText,
  onComplete,
  length = CODE_LENGTH,
  error,
  hint,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, focusHandlers] = useFocusState(inputProps);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  const handleChangeText = text => {
    const digits = parseCode({ text, previousCode: value, length });
    if (digits === value) {
      return;
    }
    onChangeText(digits);
    if (digits.length === length) {
      onComplete?.(digits);
    }
  };

  return (
    <View>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => {
            const isActive = index === activeIndex;
            const borderColor =
              colors[getOutlineColor({ error, isFocused: isActive })];
            return (
              <View
                key={index}
                style={[
                  styles.cell,
                  isActive && styles.activeCell,
                  { borderColor },
                ]}
              >
                <AppText variant="title">{value[index]}</AppText>
              </View>
            );
          })}
        </View>
        <AppTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selection={{ start: value.length, end: value.length }}
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
          {...focusHandlers}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2 },
  // iOS sends no touches to a view with an opacity under 0.01.
  input: { opacity: 0.02, color: colors.transparent },
}));

export default CodeInput;
