import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createFakeAdapters } from '../../dev/fakes';
import SheetProvider from '../../src/components/sheets/SheetProvider';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import '../../src/i18n';
import ThemeProvider from '../../src/styles/ThemeProvider';

/** Renders `element` inside the providers that shared components need, without a store. */
export const renderComponent = (
  element,
  { adapters = createFakeAdapters(), colorScheme, navigationRef } = {},
) => {
  const Providers = ({ children }) => (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <ThemeProvider colorScheme={colorScheme}>
          <NavigationContainer ref={navigationRef}>
            <SheetProvider>{children}</SheetProvider>
          </NavigationContainer>
        </ThemeProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );

  return render(element, { wrapper: Providers });
};
