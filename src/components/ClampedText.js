import useFontScale from '../hooks/useFontScale';
import AppText from './AppText';

/** Ends in an ellipsis after `lineCount` lines. Larger text gets more lines, so it shows as many words. */
const ClampedText = ({ lineCount = 2, ...textProps }) => {
  const { fontScale } = useFontScale();
  return (
    <AppText numberOfLines={Math.ceil(lineCount * fontScale)} {...textProps} />
  );
};

export default ClampedText;
