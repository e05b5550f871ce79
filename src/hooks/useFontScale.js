import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../styles/typography';

const LARGE_FONT_SCALE = 1.3;
// A narrow phone runs out of room at a smaller scale.
const MIN_UNSCALED_WIDTH = 290;

/** `fontScale` is the factor by which the app enlarges text. With `isLargeText`, decoration gives its width to the text. */
const useFontScale = () => {
  const { fontScale, width } = useWindowDimensions();
  return {
    fontScale: Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
    isLargeText:
      fontScale > LARGE_FONT_SCALE || width / fontScale < MIN_UNSCALED_WIDTH,
  };
};

export default useFontScale;
