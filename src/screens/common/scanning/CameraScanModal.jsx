import {useState} from 'react';
import {Modal, StyleSheet, Vibration, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, IconButton, Notice, Row, Stack, Text} from '../../../components';
import {usePlatform} from '../../../platform';
import {createStyles, radii, spacing} from '../../../theme';
import {createScanFilter} from '../../../utils/scanFilter';

const VIBRATION_MS = 40;

/** Scans continuously, and calls `onScan(code)` once each time a code comes into view. */
export function CameraScanModal({onScan, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {CameraView} = usePlatform().cameraScanner;
  const [selectNewCodes] = useState(createScanFilter);
  const [camera, setCamera] = useState({hasTorch: false, hasFailed: false});
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleCodesInView(codes) {
    for (const code of selectNewCodes(codes)) {
      Vibration.vibrate(VIBRATION_MS);
      onScan(code);
    }
  }

  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={styles.screen}>
        <View style={StyleSheet.absoluteFill}>
          <CameraView
            isTorchOn={isTorchOn}
            onReady={setCamera}
            onCodesInView={handleCodesInView}
            onError={() => setCamera({hasTorch: false, hasFailed: true})}
          />
        </View>
        <Row justify="space-between" style={[styles.toolbar, {marginTop: insets.top}]}>
          <IconButton icon="close" label="Close scanner" onPress={onClose} />
          {camera.hasTorch && (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              variant={isTorchOn ? 'primary' : 'secondary'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </Row>
        <View style={styles.viewfinder} />
        <Stack gap="md" style={[styles.panel, {paddingBottom: insets.bottom + spacing.lg}]}>
          <Text variant="heading" role="heading">
            Point the camera at a barcode
          </Text>
          {camera.hasFailed && (
            <Notice
              tone="danger"
              message="The camera isn’t available"
              detail="Close the scanner and type the name or code."
            />
          )}
          {children}
          <Button label="Done" onPress={onClose} />
        </Stack>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, justifyContent: 'space-between', backgroundColor: colors.cameraBackground},
  toolbar: {padding: spacing.lg},
  viewfinder: {
    width: 280,
    height: 170,
    flexShrink: 1,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.onFill,
  },
  panel: {
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
