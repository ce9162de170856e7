import {readDir, unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {PermissionDeniedError} from '..';
import {requestCameraPermission} from './cameraPermission';
import {photoPicker, removePickedPhotos} from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/cache',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('./cameraPermission', () => ({requestCameraPermission: jest.fn()}));

const ASSET = {uri: 'file:///cache/picked', type: 'image/jpeg', width: 1600, height: 1200};

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermission.mockResolvedValue(true);
});

describe.each([
  ['camera', launchCamera],
  ['gallery', launchImageLibrary],
])('pickPhoto from the %s', (source, launchPicker) => {
  beforeEach(() => {
    launchPicker.mockResolvedValue({assets: [ASSET]});
  });

  test('resolves to the file and its preview URI', async () => {
    expect(await photoPicker.pickPhoto(source)).toEqual({
      file: {uri: ASSET.uri, name: 'photo.jpeg', type: 'image/jpeg'},
      previewUri: ASSET.uri,
    });
  });

  test('requests a resized and re-encoded photo', async () => {
    await photoPicker.pickPhoto(source);

    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({maxWidth: 1600, maxHeight: 1600, quality: 0.8}),
    );
  });

  test('resolves to null when the user cancels', async () => {
    launchPicker.mockResolvedValue({didCancel: true});

    expect(await photoPicker.pickPhoto(source)).toBeNull();
  });

  test('opens one picker on a double tap', async () => {
    await Promise.all([photoPicker.pickPhoto(source), photoPicker.pickPhoto(source)]);

    expect(launchPicker).toHaveBeenCalledTimes(1);
  });

  test('rejects when the picker reports a denied permission', async () => {
    launchPicker.mockResolvedValue({errorCode: 'permission'});

    await expect(photoPicker.pickPhoto(source)).rejects.toThrow(new PermissionDeniedError(source));
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

    await expect(photoPicker.pickPhoto(source)).rejects.toThrow('errorCode "others"');
  });
});

describe('pickPhoto without the camera permission', () => {
  beforeEach(() => {
    requestCameraPermission.mockResolvedValue(false);
  });

  test('rejects for the camera', async () => {
    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(PermissionDeniedError);
  });

  test('resolves for the gallery', async () => {
    launchImageLibrary.mockResolvedValue({assets: [ASSET]});

    expect(await photoPicker.pickPhoto('gallery')).toMatchObject({previewUri: ASSET.uri});
  });
});

describe('pickPhoto file type', () => {
  test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/webp', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('maps the reported type %s to the encoded type %s', async (type, expectedType) => {
    launchImageLibrary.mockResolvedValue({assets: [{...ASSET, type}]});

    const {file} = await photoPicker.pickPhoto('gallery');

    expect(file.type).toBe(expectedType);
  });

  test.each([
    ['a GIF', {type: 'image/gif'}],
    ['a file that the device cannot decode', {type: 'image/heic', width: -1}],
  ])('rejects %s', async (_description, overrides) => {
    launchImageLibrary.mockResolvedValue({assets: [{...ASSET, ...overrides}]});

    await expect(photoPicker.pickPhoto('gallery')).rejects.toThrow('Cannot convert image');
  });
});

describe('removePickedPhotos', () => {
  const ANDROID_FILE_NAME = 'rn_image_picker_lib_temp_3f2b8c1e-7a4d-4e90-b6c5-0d1e2f3a4b5c.heic';
  const IOS_FILE_NAME = '3F2B8C1E-7A4D-4E90-B6C5-0D1E2F3A4B5C.jpg';

  function mockTemporaryFile(name) {
    readDir.mockImplementation(async directory => [{name, path: `${directory}/${name}`}]);
  }

  test.each([ANDROID_FILE_NAME, IOS_FILE_NAME])('deletes %s, created by an earlier process', async name => {
    mockTemporaryFile(name);

    await removePickedPhotos();

    expect(unlink).toHaveBeenCalledWith(`/cache/${name}`);
  });

  test('keeps other temporary files', async () => {
    mockTemporaryFile('http-cache');

    await removePickedPhotos();

    expect(unlink).not.toHaveBeenCalled();
  });

  test('rejects when a file cannot be deleted', async () => {
    mockTemporaryFile(IOS_FILE_NAME);
    unlink.mockRejectedValue(new Error('EACCES'));

    await expect(removePickedPhotos()).rejects.toThrow('EACCES');
  });
});
