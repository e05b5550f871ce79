import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

const ThemeProvider = ({ colorScheme = 'system', children }) => {
  const systemColorScheme = useColorScheme();
  const isDark =
    (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
