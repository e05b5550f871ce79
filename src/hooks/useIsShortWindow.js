import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on phones where decoration must shrink to keep the main action in view. */
const useIsShortWindow = () =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

export default useIsShortWindow;
