import {Platform} from 'react-native';
import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';

const COMMON_FORMATS = ['ean-13', 'ean-8', 'upc-e', 'code-128', 'code-39', 'code-93', 'data-matrix'];
const ANDROID_FORMATS = [...COMMON_FORMATS, 'upc-a', 'itf', 'qr-code'];
// iOS reports UPC-A as EAN-13 with a leading zero.
const IOS_FORMATS = [...COMMON_FORMATS, 'itf-14', 'qr'];

function useAndroidBarcodeOutput({onValues, onError}) {
  // This package creates its native object when it is evaluated, and it is not linked on iOS.
  const {useBarcodeScannerOutput} = require('react-native-vision-camera-barcode-scanner');
  return useBarcodeScannerOutput({
    barcodeFormats: ANDROID_FORMATS,
    onBarcodeScanned: barcodes => onValues(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });
}

function useIosBarcodeOutput({onValues}) {
  return useObjectOutput({
    types: IOS_FORMATS,
    onObjectsScanned: objects => onValues(objects.filter(isScannedCode).map(code => code.value)),
  });
}

/** Return a camera output that calls `onCodesInView(codes)` for every frame with a decoded barcode. */
export function useBarcodeOutput({onCodesInView, onError}) {
  function reportCodes(values) {
    const codes = values.filter(Boolean);
    if (codes.length > 0) {
      onCodesInView(codes);
    }
  }

  const usePlatformOutput = Platform.OS === 'android' ? useAndroidBarcodeOutput : useIosBarcodeOutput;
  return usePlatformOutput({onValues: reportCodes, onError});
}
