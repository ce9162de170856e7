import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';

import {requestCameraPermission} from './cameraPermission';
import {useBarcodeOutput} from './useBarcodeOutput';

// `useCameraDevice` cannot be used here: it returns undefined both while loading and without a camera.
async function loadRearCamera() {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) {
    throw new Error('No camera device at position "back"');
  }
  return device;
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function CameraView({isTorchOn, onReady, onCodesInView, onError}) {
  const [device, setDevice] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const output = useBarcodeOutput({onCodesInView, onError});
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    loadRearCamera().then(setDevice, error => reportError(error));
  }, []);

  if (device === null) {
    return null;
  }

  function handleStarted() {
    setIsRunning(true);
    onReady({hasTorch: device.hasTorch});
  }

  // Android rejects every `torchMode`, including 'off', unless the camera is running and has a torch.
  const canSetTorch = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isForeground}
      torchMode={canSetTorch ? torchMode : undefined}
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded corners and opacity.
      implementationMode="compatible"
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const cameraScanner = {requestPermission: requestCameraPermission, CameraView};
