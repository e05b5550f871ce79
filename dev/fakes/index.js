import { randomUUID } from 'node:crypto';
import { fixedLocation } from '../fixedLocation';
import { createFakeCodeScanner } from './codeScanner';
import {
  createFakeAppState,
  createFakeConnectivity,
  createFakePermissions,
} from './deviceState';
import FakeDatePicker from './FakeDatePicker';
import { createFakeImageAdapters } from './images';
import { createFakeNotifier, createFakePushGateway } from './notifications';
import { createFakeSharing } from './sharing';
import {
  createFakeAsyncStorage,
  createFakeEncryptedFiles,
  createFakeEncryptedStorage,
} from './storage';
import { createFakeWebSocketClass } from './webSocket';

/** Returns a fresh set of in-memory adapters, each with the controls that tests need. */
export const createFakeAdapters = (overrides = {}) => {
  const pushGateway = createFakePushGateway();

  return {
    ...createFakeImageAdapters(),
    appState: createFakeAppState(),
    appSwitcher: { hideContent: async () => {} },
    codeScanner: createFakeCodeScanner(),
    connectivity: createFakeConnectivity(),
    createPushGateway: () => pushGateway,
    datePicker: { DatePicker: FakeDatePicker, isDialog: false },
    device: {
      getName: () => 'Test phone',
      getLanguage: () => 'en',
      getUptimeMs: () => Date.now(),
    },
    deviceAuthentication: {
      isAvailable: async () => true,
      authenticateUser: async () => false,
    },
    encryptedFiles: createFakeEncryptedFiles(),
    encryptedStorage: createFakeEncryptedStorage(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    haptics: { notifySuccess: () => {}, notifyImpact: () => {} },
    ids: { createUuid: () => randomUUID() },
    keychain: createFakeAsyncStorage(),
    location: fixedLocation,
    map: { NativeMapView: null, tileDirectoryUri: 'asset:/tiles' },
    notifier: createFakeNotifier(),
    permissions: createFakePermissions(),
    preferenceStorage: createFakeAsyncStorage(),
    printer: { printToPdf: async html => new TextEncoder().encode(html) },
    pushGateway,
    sharing: createFakeSharing(),
    uploads: {
      appendJpeg: (formData, fieldName, bytes) =>
        formData.append(fieldName, new Blob([bytes], { type: 'image/jpeg' })),
    },
    WebSocket: createFakeWebSocketClass(),
    ...overrides,
  };
};
