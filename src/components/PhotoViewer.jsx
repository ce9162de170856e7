import {lazy, Suspense} from 'react';
import {Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, spacing} from '../theme';
import {IconButton} from './Button';

// The gesture library is large, and no first screen needs it.
const ZoomableImage = lazy(async () => ({default: (await import('./ZoomableImage')).ZoomableImage}));

/** Shows a photo full screen, with zoom. */
export function PhotoViewer({uri, label, onClose}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
        <Suspense>
          <ZoomableImage uri={uri} label={label} />
        </Suspense>
        <View style={[styles.closeButton, {marginTop: insets.top}]}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.cameraBackground},
  closeButton: {position: 'absolute', top: spacing.lg, right: spacing.lg},
}));
