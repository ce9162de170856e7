import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Appearance, Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {cameraScanner} from './cameraScanner';
import {subscribeToConnectivity} from './connectivity';
import {pickSpreadsheet} from './documentPicker';
import {downloadFile} from './download';
import {KeyboardScanner, KeyboardScannerProvider} from './KeyboardScanner';
import {photoPicker, removePickedPhotos} from './photoPicker';
import {removeSharedFiles, shareDownloadedFile, shareFile, shareText} from './sharing';
import {authorizeWithProvider} from './socialSignIn';
import {TimePicker} from './TimePicker';
import {tokenStorage} from './tokenStorage';
import {createLockManager} from '../../utils/async';

async function removeTemporaryFiles() {
  await Promise.all([removePickedPhotos(), removeSharedFiles()]);
}

/** @returns {import('..').Platform} */
export function createNativePlatform() {
  return {
    tokenStorage,
    keyValueStorage: createAsyncStorage('shoplark'),
    runExclusive: createLockManager(),
    subscribeToConnectivity,
    photoPicker,
    removeTemporaryFiles,
    shareText,
    shareFile,
    downloadFile,
    shareDownloadedFile,
    pickSpreadsheet,
    printReceipt: null,
    cameraScanner,
    KeyboardScanner,
    KeyboardScannerProvider,
    TimePicker,
    authorizeWithProvider,
    openPhoneApp: null,
    openSystemSettings: () => Linking.openSettings(),
    applyAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => BootSplash.hide({fade: true}),
  };
}
