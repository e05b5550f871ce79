import { useWindowDimensions } from 'react-native';
import useFontScale from './useFontScale';

const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones and with large text, where decoration must shrink to keep the main action in view. */
const useIsShortWindow = () => {
  const { height } = useWindowDimensions();
  const { fontScale } = useFontScale();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
};

export default useIsShortWindow;
