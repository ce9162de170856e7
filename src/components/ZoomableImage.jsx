import {StyleSheet} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {motionDurationMs, spacing} from '../theme';
import {IconButton} from './Button';
import {Row} from './Layout';

const MAX_SCALE = 5;
const BUTTON_SCALE_FACTOR = 1.6;

/** Fills its parent. Pinch or the buttons zoom, and dragging pans. Use it through PhotoViewer. */
export function ZoomableImage({uri, label}) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});
  const frame = useSharedValue({width: 0, height: 0});

  /** Keep the zoomed image over the frame. */
  function limitOffset({x, y}) {
    'worklet';
    const maxX = (frame.get().width * (scale.get() - 1)) / 2;
    const maxY = (frame.get().height * (scale.get() - 1)) / 2;
    return {x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      'worklet';
      offset.set(limitOffset({x: offset.get().x + event.changeX, y: offset.get().y + event.changeY}));
    },
  });
  const imageStyle = useAnimatedStyle(() => {
    const {x, y} = limitOffset(offset.get());
    return {transform: [{translateX: x}, {translateY: y}, {scale: scale.get()}]};
  });

  function multiplyScale(factor) {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE), {duration: motionDurationMs}));
  }

  return (
    <GestureHandlerRootView style={styles.frame} onLayout={event => frame.set(event.nativeEvent.layout)}>
      <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
        <Animated.View style={StyleSheet.absoluteFill}>
          <Animated.Image
            accessible
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, imageStyle]}
          />
        </Animated.View>
      </GestureDetector>
      <Row gap="md" justify="center" style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => multiplyScale(1 / BUTTON_SCALE_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => multiplyScale(BUTTON_SCALE_FACTOR)}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  buttons: {padding: spacing.xl},
});
