import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../styles/typography';

const LARGE_FONT_SCALE = 1.3;

/** `fontScale` is the factor by which the app enlarges text. With `isLargeText`, decoration gives its width to the text. */
const useFontScale = () => {
  const { fontScale } = useWindowDimensions();
  return {
    fontScale: Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
};

export default useFontScale;
