import {Fragment, memo} from 'react';
import {Pressable} from 'react-native';
import {GestureDetector, GestureHandlerRootView, usePanGesture} from 'react-native-gesture-handler';

import {DragLayer} from './DragLayer';
import {ScheduleCell} from './ScheduleCell';
import {getCell} from './scheduleCells';
import {Avatar, Card, Row, Stack, Text} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {createStyles, radii, sizes, spacing, useLayout} from '../../../theme';
import {formatLocalDate, formatMinutes, listWeekDates} from '../../../utils/dates';

const SWIPE_START_DISTANCE = 20;
const SWIPE_DISTANCE = 60;
// The days are repeated, so that they are always in view while a large team scrolls.
const ROWS_PER_HEADER = 8;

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

function PersonCell({row: {employeeName, scheduledMinutes}}) {
  const styles = useStyles();
  if (useLayout().isPhone) {
    return (
      <Stack aria-hidden align="center" style={styles.phonePerson}>
        <Avatar name={employeeName} size={30} />
        <Text variant="axis" numberOfLines={1} allowFontScaling={false}>
          {employeeName.split(' ')[0]}
        </Text>
      </Stack>
    );
  }
  return (
    <Row gap="sm" style={styles.widePerson}>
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

/** Memoized, so that selecting a day or opening a sheet does not render a large team's cells again. */
const PersonRow = memo(function PersonRow({rows, rowIndex, weekStart, onPressCell, onMoveShift}) {
  const {company} = useMembership();
  const dates = listWeekDates(weekStart);
  const cells = dates.map(date => getCell(rows[rowIndex], date, company));

  async function dropShift(cell, {row, date}) {
    if (row !== undefined && date !== undefined && (row !== cell.row || date !== cell.date)) {
      await onMoveShift(cell.shifts[0], {row, date});
    }
  }

  return (
    <Row>
      <PersonCell row={rows[rowIndex]} />
      {cells.map((cell, columnIndex) => (
        <ScheduleCell
          key={cell.date}
          cell={cell}
          onPress={() => onPressCell(cell)}

          onDrop={(columnOffset, rowOffset) =>
            dropShift(cell, {row: rows[rowIndex + rowOffset], date: dates[columnIndex + columnOffset]})
          }
        />
      ))}
    </Row>
  );
});

/** People by weekday. A swipe calls `onStepWeek`, and a dropped shift calls `onMoveShift(shift, {row, date})`. */
export function WeekGrid({schedule: {rows, weekStart}, selectedDate, onSelectDate, onStepWeek, ...rowProps}) {
  const styles = useStyles();
  const {isPhone, isDesktop} = useLayout();

  const swipe = usePanGesture({
    testID: 'week-swipe',
    // With a mouse, a drag that starts too early must not change the week.
    enabled: !isDesktop,
    disableReanimated: true,
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    failOffsetY: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onDeactivate({translationX, canceled}) {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        onStepWeek(-Math.sign(translationX));
      }
    },
  });

  const dayHeaders = (
    <Row role="radiogroup" aria-label="Day">
      <Stack style={isPhone ? styles.phonePerson : styles.widePerson} />
      {listWeekDates(weekStart).map(date => (
        <DayHeader
          key={date}
          date={date}
          isSelected={date === selectedDate}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </Row>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Card collapsable={false} style={isPhone && styles.phoneCard}>
          <DragLayer>
            {rows.map((row, rowIndex) => (
              <Fragment key={row.employeeId}>
                {rowIndex % ROWS_PER_HEADER === 0 && dayHeaders}
                <PersonRow rows={rows} rowIndex={rowIndex} weekStart={weekStart} {...rowProps} />
              </Fragment>
            ))}
          </DragLayer>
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
