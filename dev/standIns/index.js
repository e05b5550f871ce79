import { createSocketPushGateway } from '../../src/adapters/socketPushGateway';
import { fixedLocation } from '../fixedLocation';
import { appState } from './appState';
import CameraView from './CameraView';
import CodeScannerView from './CodeScannerView';
import { connectivity } from './connectivity';
import { cropper } from './cropper';
import DatePicker from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { encryptedFiles } from './encryptedFiles';
import { gallery } from './gallery';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { printer } from './printer';
import { resizer } from './resizer';
import { sharing } from './sharing';
import { encryptedStorage, keychain, preferenceStorage } from './storage';
import { temporaryFiles } from './temporaryFiles';

/** @type {import('../../src/adapters/interfaces').Adapters} */
export const browserAdapters = {
  appState,
  appSwitcher: { hideContent: async () => {} },
  camera: { CameraView },
  codeScanner: { CodeScannerView },
  connectivity,
  createPushGateway: createSocketPushGateway,
  cropper,
  datePicker: { DatePicker, isDialog: false },
  device: {
    getName: () => 'Browser preview',
    getLanguage: () => new Intl.Locale(navigator.language).language,
    // A page has no other clock that survives a reload.
    getUptimeMs: () => Date.now(),
  },
  deviceAuthentication,
  encryptedFiles,
  encryptedStorage,
  fetch: window.fetch.bind(window),
  gallery,
  haptics: { notifySuccess: () => {}, notifyImpact: () => {} },
  ids: { createUuid: () => crypto.randomUUID() },
  keychain,
  location: fixedLocation,
  // `public/tiles` is a symbolic link to `assets/tiles`.
  map: { NativeMapView: null, tileDirectoryUri: '/tiles' },
  notifier,
  permissions,
  preferenceStorage,
  printer,
  resizer,
  sharing,
  temporaryFiles,
  uploads: {
    appendJpeg: (formData, fieldName, bytes) =>
      formData.append(
        fieldName,
        new File([bytes], 'image.jpg', { type: 'image/jpeg' }),
      ),
  },
  WebSocket,
};
