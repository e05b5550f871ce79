import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/metrics';
import useTheme from '../../styles/useTheme';
import FieldMessage from './FieldMessage';
import FloatingLabel from './FloatingLabel';
import { getOutlineColor } from './getOutlineColor';

/** The outline, floating label and message around a field's control. */
const FieldFrame = ({
  label,
  hasValue,
  isFocused,
  error,
  hint,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const outlineColor = getOutlineColor({ error, isFocused });

  // The outline is a layer of its own, so a thicker border does not shift the content.
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            isFocused && styles.focusedOutline,
            { borderColor: colors[outlineColor] },
          ]}
        />
        {children}
        <FloatingLabel
          label={label}
          color={error || isFocused ? outlineColor : 'textMuted'}
          isFloating={hasValue || isFocused}
          isBold={isFocused}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
  },
  outline: { borderWidth: 1, borderRadius: radii.card, pointerEvents: 'none' },
  focusedOutline: { borderWidth: 2 },
});

export default FieldFrame;
