import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Fragment} from 'react';

import {pickSpreadsheet} from './filePicker';
import {KeyboardScanner} from './KeyboardScanner';
import {createPhotoPicker} from './photoPicker';
import {printReceipt} from './printReceipt';
import {downloadFile, shareFile, shareText} from './sharing';
import {authorizeWithProvider} from './socialSignIn';

const TOKENS_KEY = 'shoplark.tokens';

const tokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  async writeTokens(tokens) {
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    // Without this, a browser that is short of space may evict the sync queue.
    navigator.storage.persist();
  },
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

function subscribeToConnectivity(listener) {
  const reportState = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', reportState, {signal: controller.signal});
  window.addEventListener('offline', reportState, {signal: controller.signal});
  reportState();
  return () => controller.abort();
}

function applyAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

/** @returns {import('..').Platform} */
export function createBrowserPlatform() {
  const {photoPicker, revokePreviews} = createPhotoPicker();
  return {
    tokenStorage,
    keyValueStorage: createAsyncStorage('shoplark'),
    runExclusive: (name, task) => navigator.locks.request(`shoplark.${name}`, () => task()),
    subscribeToConnectivity,
    photoPicker,
    removeTemporaryFiles: revokePreviews,
    shareText,
    shareFile,
    downloadFile,
    shareDownloadedFile: shareFile,
    pickSpreadsheet,
    printReceipt,
    cameraScanner: null,
    KeyboardScanner,
    KeyboardScannerProvider: Fragment,
    TimePicker: null,
    authorizeWithProvider,
    openPhoneApp: matchMedia('(pointer: coarse)').matches
      ? path => window.location.assign(`shoplark://app/${path}`)
      : null,
    openSystemSettings: null,
    applyAppearance,
    hideSplashScreen: () => {},
  };
}
