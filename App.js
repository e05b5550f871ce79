import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AdaptersContext } from './src/hooks/useAdapters';
import { ConfigContext } from './src/hooks/useConfig';
import RootNavigator from './src/navigation/RootNavigator';
import { createStore } from './src/redux/store';
import { startApp } from './src/sync/startup';

const App = ({ adapters, config }) => {
  const [store] = useState(() => createStore({ adapters, config }));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <AdaptersContext.Provider value={adapters}>
      <ConfigContext.Provider value={config}>
        <Provider store={store}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <RootNavigator />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ConfigContext.Provider>
    </AdaptersContext.Provider>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
