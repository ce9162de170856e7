import {createContext, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

export const NO_OFFSET = {x: 0, y: 0};

export const DragLayerContext = createContext(null);

/**
 * Draws a copy of the dragged cell over `children`. The cell itself cannot be raised: on a phone, a new
 * `zIndex` removes and reinserts the native view, which cancels its gesture.
 */
export function DragLayer({children}) {
  const layerRef = useRef(null);
  const [preview, setPreview] = useState(null);
  const offset = useSharedValue(NO_OFFSET);
  const context = useMemo(() => ({layerRef, offset, setPreview}), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));
  return (
    <View ref={layerRef} collapsable={false}>
      <DragLayerContext value={context}>{children}</DragLayerContext>
      {preview && (
        <Animated.View aria-hidden style={[styles.preview, preview.frame, offsetStyle]}>
          {preview.content}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {position: 'absolute', pointerEvents: 'none'},
});
