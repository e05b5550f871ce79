import { Dimensions } from 'react-native';

/** Gives the test a 390 × 844 phone whose system text size is `fontScale`. */
export const setFontScale = fontScale => {
  const size = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
};
