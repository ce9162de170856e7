import {VisionCamera} from 'react-native-vision-camera';

/** Resolve to whether the camera may be used, showing the system prompt if necessary. */
export async function requestCameraPermission() {
  return VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission();
}
