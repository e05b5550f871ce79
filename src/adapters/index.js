// nanoid reads `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { appSwitcher } from './appSwitcher';
import CameraView from './CameraView';
import CodeScannerView from './CodeScannerView';
import { connectivity } from './connectivity';
import { cropper } from './cropper';
import { datePicker } from './datePicker';
import { device } from './device';
import { deviceAuthentication } from './deviceAuthentication';
import { encryptedFiles } from './encryptedFiles';
import { encryptedStorage } from './encryptedStorage';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { location } from './location';
import { createMapAdapter } from './map';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { printer } from './printer';
import { resizer } from './resizer';
import { sharing } from './sharing';
import { createSocketPushGateway } from './socketPushGateway';
import { temporaryFiles } from './temporaryFiles';
import { uploads } from './uploads';

/** @type {import('./interfaces').Adapters} */
export const nativeAdapters = {
  appState,
  appSwitcher,
  camera: { CameraView },
  codeScanner: { CodeScannerView },
  connectivity,
  createPushGateway: createSocketPushGateway,
  cropper,
  datePicker,
  device,
  deviceAuthentication,
  encryptedFiles,
  encryptedStorage,
  fetch,
  gallery,
  haptics,
  ids: { createUuid: randomUUID },
  keychain,
  location,
  map: createMapAdapter(),
  notifier,
  permissions,
  preferenceStorage: AsyncStorage,
  printer,
  resizer,
  sharing,
  temporaryFiles,
  uploads,
  WebSocket,
};
