import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {DragLayerContext, NO_OFFSET} from './DragLayer';
import {Stack} from '../../../components';

export const LONG_PRESS_MS = 250;

/**
 * A cell in a DragLayer that a long press picks up. `preview` follows the finger. `onDrop` gets how many
 * columns and rows it has moved, and `preview` stays there until that settles.
 */
export function DraggableShift({shiftId, preview, onDrop, children}) {
  const {layerRef, offset, setPreview} = useContext(DragLayerContext);
  const cellRef = useRef(null);
  const size = useRef(null);
  const frameInLayer = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  const showPreview = useEffectEvent(() => setPreview({content: preview, frame: frameInLayer.current}));
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    showPreview();
    return () => setPreview(null);
  }, [isDragging, setPreview]);

  const drag = usePanGesture({
    testID: `drag-${shiftId}`,
    // Unlike `runOnJS`, this keeps the callbacks and what they capture from being copied to the UI thread.
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onBegin() {
      cellRef.current.measureLayout(layerRef.current, (left, top, width) => {
        frameInLayer.current = {left, top, width};
      });
    },
    onActivate() {
      offset.set(NO_OFFSET);
      setIsDragging(true);
    },
    onUpdate: ({translationX, translationY}) => offset.set({x: translationX, y: translationY}),
    async onDeactivate({translationX, translationY, canceled}) {
      if (!canceled) {
        const {width, height} = size.current;
        await onDrop(Math.round(translationX / width), Math.round(translationY / height));
      }
      setIsDragging(false);
    },
  });

  return (
    <Stack ref={cellRef} flex={1} onLayout={event => (size.current = event.nativeEvent.layout)}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={isDragging && {opacity: 0.3}}>
          {children}
        </View>
      </GestureDetector>
    </Stack>
  );
}
