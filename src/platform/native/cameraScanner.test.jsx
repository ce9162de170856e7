import {act, renderAsync} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';

import {cameraScanner} from './cameraScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {createDeviceFactory: jest.fn()},
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
// Jest runs as iOS, where evaluating this package throws.
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  throw new Error('BarcodeScannerFactory is not linked on iOS');
});

function mockRearCamera(device) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => (position === 'back' ? device : undefined),
  });
}

async function renderCameraView({isTorchOn = false} = {}) {
  const callbacks = {onReady: jest.fn(), onCodesInView: jest.fn(), onError: jest.fn()};
  await renderAsync(<cameraScanner.CameraView isTorchOn={isTorchOn} {...callbacks} />);
  return callbacks;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function setAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  mockRearCamera({hasTorch: true});
});

test.each([true, false])('reports hasTorch %s when the camera starts', async hasTorch => {
  mockRearCamera({hasTorch});
  const {onReady} = await renderCameraView();

  act(() => getCameraProps().onStarted());

  expect(onReady).toHaveBeenCalledWith({hasTorch});
});

test('reports the codes from the camera output', async () => {
  const {onCodesInView} = await renderCameraView();

  getCameraProps().outputs[0].onObjectsScanned([{value: 'TEA-1'}]);

  expect(onCodesInView).toHaveBeenCalledWith(['TEA-1']);
});

test('deactivates the camera in the background', async () => {
  await renderCameraView();

  setAppState('background');

  expect(getCameraProps().isActive).toBe(false);
});

test('activates the camera on return to the foreground', async () => {
  await renderCameraView();
  setAppState('background');

  setAppState('active');

  expect(getCameraProps().isActive).toBe(true);
});

describe('torchMode', () => {
  test.each([
    ['on', true],
    ['off', false],
  ])('is "%s" when isTorchOn is %s', async (expectedMode, isTorchOn) => {
    await renderCameraView({isTorchOn});

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe(expectedMode);
  });

  test('is unset before the camera starts', async () => {
    await renderCameraView();

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test('is unset after the camera stops', async () => {
    await renderCameraView({isTorchOn: true});
    act(() => getCameraProps().onStarted());

    act(() => getCameraProps().onStopped());

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test('is unset when the camera has no torch', async () => {
    mockRearCamera({hasTorch: false});
    await renderCameraView({isTorchOn: true});

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});

describe('onError', () => {
  test('is not called while the device list is loading', async () => {
    VisionCamera.createDeviceFactory.mockReturnValue(new Promise(() => {}));

    const {onError} = await renderCameraView();

    expect(onError).not.toHaveBeenCalled();
  });

  test('is called when there is no rear camera', async () => {
    mockRearCamera(undefined);

    const {onError} = await renderCameraView();

    expect(onError).toHaveBeenCalledWith(new Error('No camera device at position "back"'));
  });

  test('is called when the device list fails to load', async () => {
    VisionCamera.createDeviceFactory.mockRejectedValue(new Error('Camera service unavailable'));

    const {onError} = await renderCameraView();

    expect(onError).toHaveBeenCalledWith(new Error('Camera service unavailable'));
  });

  test('is called when the camera fails', async () => {
    const {onError} = await renderCameraView();

    getCameraProps().onError(new Error('Camera in use'));

    expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
  });
});
