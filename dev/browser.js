import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import App from '../App';
import packageJson from '../package.json';
import { navigationRef } from '../src/navigation/navigationRef';
import { browserAdapters } from './standIns';
import NotificationBanner from './standIns/NotificationBanner';
import { loadSpecimens } from './standIns/specimens';
import SystemDialogHost from './standIns/SystemDialogHost';

// Phones have these fonts in their native bundle.
const FONTS = {
  'Lato-Regular': require('../assets/fonts/Lato-Regular.ttf'),
  'Lato-Bold': require('../assets/fonts/Lato-Bold.ttf'),
  'Lato-Black': require('../assets/fonts/Lato-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

const config = {
  // The `apiUrl` query parameter lets one exported preview serve any server port.
  apiUrl:
    new URLSearchParams(window.location.search).get('apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL,
  appVersion: packageJson.version,
};

// The screenshot run opens each route and emulates large text through these.
window.navigationRef = navigationRef;
window.reactNative = { Dimensions, StyleSheet, Text, TextInput };

const Preview = () => (
  <>
    <SystemDialogHost>
      <App adapters={browserAdapters} config={config} />
    </SystemDialogHost>
    <NotificationBanner />
  </>
);

Promise.all([loadAsync(FONTS), loadSpecimens()]).then(() =>
  registerRootComponent(Preview),
);
