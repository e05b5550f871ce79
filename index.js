import { registerRootComponent } from 'expo';
import Config from 'react-native-config';
import { nativeAdapters } from './src/adapters';
import App from './App';
import packageJson from './package.json';
import { requireSecureUrl } from './src/utils/releaseConfig';

const config = {
  apiUrl: requireSecureUrl(Config.API_URL),
  appVersion: packageJson.version,
};

registerRootComponent(() => <App adapters={nativeAdapters} config={config} />);
