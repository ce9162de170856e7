import {useState} from 'react';
import {Pressable} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

import {describeAbsence} from './scheduleCells';
import {Icon, selectTone, Stack, Text} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {createStyles, useLayout, useTheme} from '../../../theme';
import {formatInstant, formatLocalDate} from '../../../utils/dates';
import {formatCompactTime, formatTimeRange} from '../../../utils/shifts';

const LONG_PRESS_MS = 250;
const NO_OFFSET = {x: 0, y: 0};

function describeCell({row, date, shifts, absence}, company) {
  const entries = [
    ...shifts.map(shift => `${formatTimeRange(shift, company)}${shift.published ? '' : ' (draft)'}`),
    ...(absence ? [describeAbsence(absence)] : []),
  ];
  return `${row.employeeName}, ${formatLocalDate(date, 'weekday')}: ${entries.join(', ') || 'no shift'}`;
}

function CellContent({cell: {row, shifts, absence}, tone}) {
  const {company} = useMembership();
  const {isPhone} = useLayout();
  const styles = useStyles();
  const absenceIcon = absence?.status === 'pending' ? 'timer-sand' : 'beach';
  if (shifts.length === 0) {
    return (
      (absence || row.canTakeShifts) && (
        <Icon name={absence ? absenceIcon : 'plus'} size={absence ? 18 : 16} color="textMuted" />
      )
    );
  }
  const formatTime = instant =>
    isPhone ? formatCompactTime(instant, company) : formatInstant(instant, 'time', company);
  const lines = [
    formatTime(shifts[0].start),
    shifts.length > 1 ? `+${shifts.length - 1}` : formatTime(shifts[0].end),
  ];
  return (
    <>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant={isPhone ? 'badge' : 'label'}
          color={tone}
          numberOfLines={1}
          allowFontScaling={false}
          style={isPhone && line.length > 4 && styles.longTime}>
          {line}
        </Text>
      ))}
      {absence && (
        <Stack style={styles.clashIcon}>
          <Icon name={absenceIcon} size={12} color="danger" />
        </Stack>
      )}
    </>
  );
}

/** One person's day. Holding a shift picks it up, and `onDrop` gets how many columns and rows it has moved. */
export function ScheduleCell({cell, onPress, onDragChange, onDrop}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {company} = useMembership();
  const [size, setSize] = useState(null);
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

  const canDrag = cell.shifts.length === 1;
  const drag = usePanGesture({
    enabled: canDrag,
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => changeDragging(true),
    onUpdate: ({translationX, translationY}) => offset.set({x: translationX, y: translationY}),
    async onDeactivate({translationX, translationY, canceled}) {
      if (!canceled) {
        await onDrop(Math.round(translationX / size.width), Math.round(translationY / size.height));
      }
      changeDragging(false);
    },
  });

  const tone = selectTone(cell.row.employeeName);
  const hasDraft = cell.shifts.some(shift => !shift.published);
  return (
    <Stack
      flex={1}
      style={[styles.slot, isDragging && styles.draggedSlot]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={drag} touchAction={canDrag ? 'none' : 'pan-y'}>
        <Animated.View style={dragStyle}>
          <Pressable
            role="button"
            aria-label={describeCell(cell, company)}
            onPress={onPress}
            // With a long-press handler, releasing a dragged shift is not also a press.
            delayLongPress={LONG_PRESS_MS}
            onLongPress={canDrag ? () => {} : undefined}
            style={({pressed, hovered}) => [
              styles.cell,
              cell.shifts.length > 0 && {backgroundColor: colors[`${tone}Tint`]},
              hasDraft && {borderColor: colors[tone], borderStyle: 'dashed'},
              isDragging ? styles.draggedCell : (pressed || hovered) && styles.highlightedCell,
            ]}>
            <CellContent cell={cell} tone={tone} />
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </Stack>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  slot: {padding: 2},
  draggedSlot: {zIndex: 1},
  cell: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  highlightedCell: {borderColor: colors.fieldBorder},
  draggedCell: {transform: [{scale: 1.1}], boxShadow: shadows.raised},
  longTime: {fontSize: 10, letterSpacing: -0.4},
  clashIcon: {position: 'absolute', top: -3, end: -3},
}));
