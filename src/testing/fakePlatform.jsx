import {useEffect} from 'react';
import {View} from 'react-native';

import {network} from './network';
import {createPhotoFile} from './photo';
import {KeyboardScanner, KeyboardScannerProvider} from '../platform/native/KeyboardScanner';
import {createLockManager} from '../utils/async';

/** The methods of AsyncStorage that the app uses, on the Map `entries`. */
export function createMemoryStorage(entries = new Map()) {
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    setMany: async values => Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeItem: async key => void entries.delete(key),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}

export function createMemoryTokenStorage(initialTokens = null) {
  let tokens = initialTokens;
  return {
    readTokens: async () => tokens,
    writeTokens: async newTokens => void (tokens = newTokens),
    clearTokens: async () => void (tokens = null),
  };
}

/** A test reports codes with `fireEvent(screen.getByTestId('camera'), 'codesInView', codes)`. */
function FakeCameraView({onReady, ...props}) {
  useEffect(() => onReady({hasTorch: true}), [onReady]);
  return <View testID="camera" {...props} />;
}

/** A test picks a time with `fireEvent(screen.getByTestId('time-picker'), 'change', minutes)`. */
function FakeTimePicker({renderSheet, ...props}) {
  return renderSheet(<View testID="time-picker" {...props} />);
}

/** The result's `file` holds the content as `text`. */
async function downloadFile({url, headers, fileName, mimeType, signal}) {
  const response = await fetch(new Request(url, {headers, signal}));
  const file = {fileName, mimeType, text: await response.text()};
  return {status: response.status, contentType: response.headers.get('Content-Type'), file};
}

/**
 * A phone whose storage outlives the app, so that a test can restart the app on it.
 * @returns {import('../platform').Platform}
 */
export function createFakePlatform() {
  return {
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    runExclusive: createLockManager(),
    subscribeToConnectivity: network.subscribeToConnectivity,
    photoPicker: {
      sources: ['camera', 'gallery'],
      pickPhoto: jest.fn(async () => ({file: createPhotoFile(), previewUri: 'file:///photo.png'})),
    },
    removeTemporaryFiles: jest.fn(async () => {}),
    shareText: jest.fn(async () => 'shared'),
    shareFile: jest.fn(async () => 'shared'),
    downloadFile: jest.fn(downloadFile),
    shareDownloadedFile: jest.fn(async () => 'shared'),
    pickSpreadsheet: jest.fn(async () => null),
    printReceipt: null,
    cameraScanner: {requestPermission: jest.fn(async () => true), CameraView: FakeCameraView},
    KeyboardScanner,
    KeyboardScannerProvider,
    TimePicker: FakeTimePicker,
    authorizeWithProvider: jest.fn(async () => null),
    openPhoneApp: null,
    openSystemSettings: jest.fn(),
    applyAppearance: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}
