import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme } from './themes';
import useTheme from './useTheme';

/** Returns a hook that gives the result of `buildStyles` for the current theme. */
const createThemedStyles = buildStyles => {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const useStyles = () => (useTheme().isDark ? darkStyles : lightStyles);
  return useStyles;
};

export default createThemedStyles;
