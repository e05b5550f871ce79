import { StyleSheet, View } from 'react-native';
import useFocusState from '../../hooks/useFocusState';
import { sizes, spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';

/** Props that are not listed, `ref` included, go to the TextInput. */
const TextField = ({
  label,
  value,
  error,
  hint,
  placeholder,
  multiline,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const [isFocused, focusHandlers] = useFocusState({ onFocus, onBlur });

  return (
    <FieldFrame
      label={label}
      hasValue={Boolean(value)}
      isFocused={isFocused}
      error={error}
      hint={hint}
      style={style}
    >
      <AppTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        value={value}
        placeholder={isFocused ? placeholder : undefined}
        multiline={multiline}
        style={[
          styles.input,
          multiline && styles.multilineInput,
          trailing && styles.inputBeforeTrailing,
          inputStyle,
        ]}
        {...focusHandlers}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  multilineInput: {
    minHeight: 98,
    maxHeight: 220,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  inputBeforeTrailing: { paddingRight: 0 },
  trailing: {
    minWidth: sizes.touchTarget,
    marginRight: 6,
    alignItems: 'center',
  },
});

export default TextField;
