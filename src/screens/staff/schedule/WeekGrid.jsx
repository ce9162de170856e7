import {useState} from 'react';
import {Pressable} from 'react-native';
import {GestureDetector, GestureHandlerRootView, usePanGesture} from 'react-native-gesture-handler';

import {ScheduleCell} from './ScheduleCell';
import {getCell} from './scheduleCells';
import {Avatar, Card, Row, Stack, Text} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {createStyles, radii, sizes, spacing, useLayout} from '../../../theme';
import {formatLocalDate, formatMinutes, listWeekDates} from '../../../utils/dates';

const SWIPE_START_DISTANCE = 20;
const SWIPE_DISTANCE = 60;

function DayHeader({date, isSelected, onPress}) {
  const styles = useStyles();
  const {isPhone} = useLayout();
  const color = date === useToday() ? 'primary' : 'heading';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLocalDate(date, 'longDay')}
      onPress={onPress}
      style={styles.dayHeader}>
      <Text variant="caption" allowFontScaling={false}>
        {formatLocalDate(date, isPhone ? 'narrowWeekday' : 'shortWeekday')}
      </Text>
      <Stack style={[styles.dayNumber, isSelected && styles.selectedDayNumber]}>
        <Text variant="label" color={isSelected ? 'onFill' : color} allowFontScaling={false}>
          {Number(date.slice(8))}
        </Text>
      </Stack>
    </Pressable>
  );
}

function PersonCell({row: {employeeName, scheduledMinutes}, style}) {
  if (useLayout().isPhone) {
    return (
      <Stack aria-hidden align="center" style={style}>
        <Avatar name={employeeName} size={30} />
        <Text variant="axis" numberOfLines={1} allowFontScaling={false}>
          {employeeName.split(' ')[0]}
        </Text>
      </Stack>
    );
  }
  return (
    <Row gap="sm" style={style}>
      <Avatar name={employeeName} size={36} />
      <Stack flex={1}>
        <Text variant="strong" numberOfLines={1}>
          {employeeName}
        </Text>
        <Text variant="caption">{formatMinutes(scheduledMinutes)}</Text>
      </Stack>
    </Row>
  );
}

/** People by weekday. A swipe calls `onStepWeek`, and a dropped shift calls `onMoveShift(shift, targetCell)`. */
export function WeekGrid({
  schedule: {rows, weekStart},
  selectedDate,
  onSelectDate,
  onPressCell,
  onMoveShift,
  onStepWeek,
}) {
  const styles = useStyles();
  const {company} = useMembership();
  const {isPhone, isDesktop} = useLayout();
  const [draggedRowIndex, setDraggedRowIndex] = useState(null);
  const dates = listWeekDates(weekStart);
  const cells = rows.map(row => dates.map(date => getCell(row, date, company)));
  const personStyle = isPhone ? styles.phonePerson : styles.widePerson;

  const swipe = usePanGesture({
    // With a mouse, a drag that starts too early must not change the week.
    enabled: !isDesktop,
    runOnJS: true,
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    failOffsetY: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onDeactivate({translationX, canceled}) {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        onStepWeek(-Math.sign(translationX));
      }
    },
  });

  async function dropShift(cell, targetCell) {
    if (targetCell !== undefined && targetCell !== cell) {
      await onMoveShift(cell.shifts[0], targetCell);
    }
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Card collapsable={false} style={isPhone && styles.phoneCard}>
          <Row role="radiogroup" aria-label="Day">
            <Stack style={personStyle} />
            {dates.map(date => (
              <DayHeader
                key={date}
                date={date}
                isSelected={date === selectedDate}
                onPress={() => onSelectDate(date)}
              />
            ))}
          </Row>
          {rows.map((row, rowIndex) => (
            <Row key={row.employeeId} style={rowIndex === draggedRowIndex && styles.draggedRow}>
              <PersonCell row={row} style={personStyle} />
              {cells[rowIndex].map((cell, columnIndex) => (
                <ScheduleCell
                  key={cell.date}
                  cell={cell}
                  onPress={() => onPressCell(cell)}
                  onDragChange={isDragging => setDraggedRowIndex(isDragging ? rowIndex : null)}
                  onDrop={(columnOffset, rowOffset) =>
                    dropShift(cell, cells[rowIndex + rowOffset]?.[columnIndex + columnOffset])
                  }
                />
              ))}
            </Row>
          ))}
        </Card>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({colors}) => ({
  root: {flexGrow: 0},
  phoneCard: {padding: spacing.sm - 2},
  phonePerson: {width: 44},
  widePerson: {width: 190, paddingEnd: spacing.sm},
  draggedRow: {zIndex: 1},
  dayHeader: {flex: 1, minHeight: sizes.field, alignItems: 'center', justifyContent: 'center'},
  dayNumber: {
    width: '90%',
    maxWidth: 40,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedDayNumber: {backgroundColor: colors.primaryFill},
}));
