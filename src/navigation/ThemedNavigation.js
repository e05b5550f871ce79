import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import AppToast from '../components/AppToast';
import SheetProvider from '../components/sheets/SheetProvider';
import createThemedStyles from '../styles/createThemedStyles';
import useTheme from '../styles/useTheme';
import { navigationRef } from './navigationRef';

/** The navigation container in the current theme, with the hosts of sheets and toasts. */
const ThemedNavigation = ({ children }) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );

  return (
    <View style={styles.root}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <SheetProvider>{children}</SheetProvider>
      </NavigationContainer>
      <AppToast />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.surface },
}));

export default ThemedNavigation;
