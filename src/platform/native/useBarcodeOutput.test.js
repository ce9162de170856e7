import {renderHook} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {useObjectOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {useBarcodeOutput} from './useBarcodeOutput';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({useBarcodeScannerOutput: jest.fn()}));

function renderOutput(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const callbacks = {onCodesInView: jest.fn(), onError: jest.fn()};
  renderHook(() => useBarcodeOutput(callbacks));
  return callbacks;
}

function emitAndroidFrame(values) {
  const [options] = useBarcodeScannerOutput.mock.lastCall;
  options.onBarcodeScanned(values.map(rawValue => ({rawValue})));
}

function emitIosFrame(values) {
  const [options] = useObjectOutput.mock.lastCall;
  options.onObjectsScanned(values.map(value => ({value})));
}

describe.each([
  ['android', emitAndroidFrame],
  ['ios', emitIosFrame],
])('on %s', (platformName, emitFrame) => {
  test('reports the codes of every frame', () => {
    const {onCodesInView} = renderOutput(platformName);

    emitFrame(['TEA-1', 'TEA-2']);
    emitFrame(['TEA-1']);

    expect(onCodesInView.mock.calls).toEqual([[['TEA-1', 'TEA-2']], [['TEA-1']]]);
  });

  test('ignores a frame without a decoded value', () => {
    const {onCodesInView} = renderOutput(platformName);

    emitFrame([undefined]);

    expect(onCodesInView).not.toHaveBeenCalled();
  });
});

test('reports a decoder failure on android', () => {
  const {onError} = renderOutput('android');
  const [options] = useBarcodeScannerOutput.mock.lastCall;

  options.onError(new Error('Decoder failed'));

  expect(onError).toHaveBeenCalledWith(new Error('Decoder failed'));
});
