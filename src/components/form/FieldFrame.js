import { StyleSheet, View } from 'react-native';
import useFontScale from '../../hooks/useFontScale';
import { radii, sizes, spacing } from '../../styles/metrics';
import useTheme from '../../styles/useTheme';
import AppText from '../AppText';
import FieldMessage from './FieldMessage';
import FloatingLabel from './FloatingLabel';
import { getOutlineColor } from './getOutlineColor';

/** The outline, label and message around a field's control. With large text the label stays above, where it can wrap. */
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
  const { isLargeText } = useFontScale();
  const outlineColor = getOutlineColor({ error, isFocused });
  const labelColor = error || isFocused ? outlineColor : 'textMuted';

  // The outline is a layer of its own, so a thicker border does not shift the content.
  return (
    <View style={[styles.field, style]}>
      {isLargeText && (
        <AppText
          aria-hidden
          variant="secondaryStrong"
          color={labelColor}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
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
        {!isLargeText && (
          <FloatingLabel
            label={label}
            color={labelColor}
            isFloating={hasValue || isFocused}
            isBold={isFocused}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm },
  label: { marginBottom: spacing.xs },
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
