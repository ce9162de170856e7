import {VisionCamera} from 'react-native-vision-camera';

import {requestCameraPermission} from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({VisionCamera: {}}));

beforeEach(() => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = jest.fn();
});

test('resolves to true without a prompt when permission is already granted', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';

  expect(await requestCameraPermission()).toBe(true);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test.each([true, false])('resolves to the prompt result %s', async isGranted => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await requestCameraPermission()).toBe(isGranted);
});

test('rejects when the prompt fails', async () => {
  VisionCamera.requestCameraPermission.mockRejectedValue(new Error('No activity'));

  await expect(requestCameraPermission()).rejects.toThrow('No activity');
});
