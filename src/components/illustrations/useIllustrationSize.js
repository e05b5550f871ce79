import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Illustrations are smaller on short phones, so the action under them stays in view. */
const useIllustrationSize = () =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 120 : 192;

export default useIllustrationSize;
