import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { nativeAdapters } from '../src/adapters';
import App from '../App';
import packageJson from '../package.json';

const ANDROID_EMULATOR_HOST_ADDRESS = '10.0.2.2';

// `npm run dev` sets this variable for Metro.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const config = {
  apiUrl:
    Platform.OS === 'android'
      ? apiUrl.replace('127.0.0.1', ANDROID_EMULATOR_HOST_ADDRESS)
      : apiUrl,
  appVersion: packageJson.version,
};

registerRootComponent(() => <App adapters={nativeAdapters} config={config} />);
