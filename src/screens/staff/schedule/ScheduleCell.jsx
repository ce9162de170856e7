import {Pressable, useWindowDimensions} from 'react-native';

import {DraggableShift, LONG_PRESS_MS} from './DraggableShift';
import {describeAbsence} from './scheduleCells';
import {Icon, selectTone, Stack, Text} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {createStyles, useLayout, useTheme} from '../../../theme';
import {formatInstant, formatLocalDate} from '../../../utils/dates';
import {formatCompactTime, formatTimeRange} from '../../../utils/shifts';

const CELL_MARGIN = 2;
// In a narrower window, "10:30a" fits a cell only without its letter.
const DAY_PERIOD_MIN_WINDOW_WIDTH = 375;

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
  const fitsDayPeriod = useWindowDimensions().width >= DAY_PERIOD_MIN_WINDOW_WIDTH;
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
          {fitsDayPeriod ? line : line.replace(/(:\d\d)[ap]$/, '$1')}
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

function CellButton({cell, isDragging = false, ...pressableProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {company} = useMembership();
  const tone = selectTone(cell.row.employeeName);
  const hasDraft = cell.shifts.some(shift => !shift.published);
  return (
    <Pressable
      role="button"
      aria-label={describeCell(cell, company)}
      hitSlop={CELL_MARGIN}
      style={({pressed, hovered}) => [
        styles.cell,
        cell.shifts.length > 0 && {backgroundColor: colors[`${tone}Tint`]},
        hasDraft && {borderColor: colors[tone], borderStyle: 'dashed'},
        isDragging ? styles.draggedCell : (pressed || hovered) && styles.highlightedCell,
      ]}
      {...pressableProps}>
      <CellContent cell={cell} tone={tone} />
    </Pressable>
  );
}

/** One person's day. If it has exactly one shift, `onDrop` is that of its DraggableShift. */
export function ScheduleCell({cell, onPress, onDrop}) {
  if (cell.shifts.length !== 1) {
    return (
      <Stack flex={1}>
        <CellButton cell={cell} onPress={onPress} />
      </Stack>
    );
  }
  return (
    <DraggableShift
      shiftId={cell.shifts[0].id}
      preview={<CellButton cell={cell} isDragging tabIndex={-1} />}
      onDrop={onDrop}>
      <CellButton
        cell={cell}
        onPress={onPress}
        // With a long-press handler, releasing a dragged shift is not also a press.
        delayLongPress={LONG_PRESS_MS}
        onLongPress={() => {}}
      />
    </DraggableShift>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  cell: {
    height: 50,
    margin: CELL_MARGIN,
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
