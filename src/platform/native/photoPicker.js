import {readDir, TemporaryDirectoryPath, unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {PermissionDeniedError} from '..';
import {requestCameraPermission} from './cameraPermission';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  // With `quality` below 1 the picker re-encodes HEIC and WebP as JPEG, even if it does not resize them.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

// The picker names each copy with a UUID, which has a prefix on Android.
const PICKER_FILE_NAME_PATTERN = /^(rn_image_picker_lib_temp_.+|[\dA-F-]{36}\.(jpg|png|gif))$/;

let isPickerOpen = false;

async function launchPicker(source) {
  if (source === 'gallery') {
    return launchImageLibrary(PICKER_OPTIONS);
  }
  // The picker does not request this permission on Android, and does not report its denial on iOS.
  if (!(await requestCameraPermission())) {
    throw new PermissionDeniedError('camera');
  }
  return launchCamera({...PICKER_OPTIONS, presentationStyle: 'fullScreen'});
}

function createPickedPhoto({uri, type, width}) {
  // The picker returns a file that it cannot decode, and a GIF on iOS, without converting it.
  if (width <= 0 || type === 'image/gif') {
    throw new Error(`Cannot convert image of type "${type}" to JPEG or PNG`);
  }
  // For JPEG data, `type` is "image/jpg" on iOS and the type before re-encoding on Android.
  const format = type === 'image/png' ? 'png' : 'jpeg';
  return {file: {uri, name: `photo.${format}`, type: `image/${format}`}, previewUri: uri};
}

async function pickPhoto(source) {
  // After a double tap, two pickers would share the library's one native callback, which must run only once.
  if (isPickerOpen) {
    return null;
  }
  isPickerOpen = true;
  const {assets, didCancel, errorCode, errorMessage} = await launchPicker(source).finally(() => {
    isPickerOpen = false;
  });
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    throw new PermissionDeniedError(source);
  }
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode "${errorCode}"`, {cause: errorMessage});
  }
  return createPickedPhoto(assets[0]);
}

export const photoPicker = {sources: ['camera', 'gallery'], pickPhoto};

/** Delete the picker's temporary files, including those that an earlier process created. */
export async function removePickedPhotos() {
  const entries = await readDir(TemporaryDirectoryPath);
  const pickerFiles = entries.filter(entry => PICKER_FILE_NAME_PATTERN.test(entry.name));
  await Promise.all(pickerFiles.map(file => unlink(file.path)));
}
