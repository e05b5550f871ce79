import useFontScale from '../../hooks/useFontScale';
import { sizes, spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import IconButton from '../IconButton';

/** Stays level with the box of the field beside it, wherever FieldFrame puts the label. */
const RemoveFieldButton = ({ label, onPress }) => {
  const { fontScale, isLargeText } = useFontScale();
  const labelHeight = isLargeText
    ? typography.secondary.lineHeight * fontScale + spacing.sm
    : 0;

  return (
    <IconButton
      icon="close"
      color="textMuted"
      label={label}
      onPress={onPress}
      style={{
        height: sizes.control,
        marginTop: spacing.sm + labelHeight,
        marginHorizontal: -spacing.sm,
      }}
    />
  );
};

export default RemoveFieldButton;
