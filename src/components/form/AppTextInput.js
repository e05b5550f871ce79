import { useLayoutEffect, useState } from 'react';
import { TextInput } from 'react-native';
import createThemedStyles from '../../styles/createThemedStyles';
import { MAX_FONT_SCALE, typography } from '../../styles/typography';
import useTheme from '../../styles/useTheme';

/** The themed, borderless input inside every text field. */
const AppTextInput = ({ value, onChangeText, style, ...inputProps }) => {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  // Through a sheet's portal, `value` arrives one commit after the keystroke. `typedText`
  // covers that commit, in which TextInput would restore the old text and move the caret.
  const [typedText, setTypedText] = useState(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  const handleChangeText = text => {
    setTypedText(text);
    onChangeText(text);
  };

  return (
    <TextInput
      value={typedText ?? value ?? ''}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      cursorColor={colors.primaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  // No `lineHeight`: on iOS it pushes the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));

export default AppTextInput;
