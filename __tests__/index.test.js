import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createFakeWebSocketClass } from '../dev/fakes/webSocket';

global.WebSocket = createFakeWebSocketClass();

// Only the native libraries are replaced: the entry point and the adapters are the shipped ones.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fr' }],
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.arnica.test',
}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

// Loaded outside the test, whose timeout the transformation of the whole app can exceed on a cold cache.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
// In development, Expo first registers an error screen under the same name.
const [, getRootComponent] = registerComponent.mock.calls.findLast(
  ([name]) => name === 'main',
);

it("registers an app that opens on Welcome, in the phone's language", async () => {
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(
    await screen.findByRole(
      'button',
      { name: 'Créer un compte' },
      { timeout: 60_000 },
    ),
  ).toBeOnTheScreen();
});
