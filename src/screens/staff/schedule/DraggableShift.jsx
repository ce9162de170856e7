import {useRef, useState} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

import {Stack} from '../../../components';

export const LONG_PRESS_MS = 250;
const NO_OFFSET = {x: 0, y: 0};

/**
 * A grid cell that a long press picks up. `onDrop` gets how many columns and rows it has moved, and the cell
 * stays there until that settles. `children(isDragging)` renders it.
 */
export function DraggableShift({shiftId, onDragChange, onDrop, children}) {
  const size = useRef(null);
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue(NO_OFFSET);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));

  function changeDragging(isActive) {
    offset.set(NO_OFFSET);
    setIsDragging(isActive);
    onDragChange(isActive);
  }

  const drag = usePanGesture({
    testID: `drag-${shiftId}`,
    // Unlike `runOnJS`, this keeps the callbacks and what they capture from being copied to the UI thread.
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => changeDragging(true),
    onUpdate: ({translationX, translationY}) => offset.set({x: translationX, y: translationY}),
    async onDeactivate({translationX, translationY, canceled}) {
      if (!canceled) {
        const {width, height} = size.current;
        await onDrop(Math.round(translationX / width), Math.round(translationY / height));
      }
      changeDragging(false);
    },
  });

  return (
    <Stack
      flex={1}
      style={isDragging && {zIndex: 1}}
      onLayout={event => (size.current = event.nativeEvent.layout)}>
      <GestureDetector gesture={drag}>
        <Animated.View style={dragStyle}>{children(isDragging)}</Animated.View>
      </GestureDetector>
    </Stack>
  );
}
