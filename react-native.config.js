module.exports = {
  dependencies: {
    // iOS scans with the camera's own object output. This package's ML Kit pod is reported to break
    // simulator builds on Apple silicon.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
