import {useNavigation} from '@react-navigation/native';

import {describeAbsence, getCell} from './scheduleCells';
import {
  Avatar,
  DetailRow,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  TextButton,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatLocalDate, formatMinutes} from '../../../utils/dates';
import {describeShift} from '../../../utils/shifts';

export function ShiftRow({row, shift, onPress}) {
  const {company} = useMembership();
  return (
    <ListRow
      leading={<Avatar name={row.employeeName} />}
      title={row.employeeName}
      subtitle={describeShift(shift, company)}
      trailing={shift.published ? undefined : <StatusBadge label="Draft" tone="warning" />}
      onPress={onPress}
    />
  );
}

/** The shifts and leave of one date. `onEdit` gets the props of a ShiftSheet. */
export function DayShifts({schedule, date, onEdit}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const cells = schedule.rows.map(row => getCell(row, date, company));
  const shiftRows = cells
    .flatMap(({row, shifts}) => shifts.map(shift => ({row, shift})))
    .sort((first, second) => Date.parse(first.shift.start) - Date.parse(second.shift.start))
    .map(({row, shift}) => (
      <ShiftRow key={shift.id} row={row} shift={shift} onPress={() => onEdit({row, date, shift})} />
    ));
  const absenceRows = cells
    .filter(cell => cell.absence)
    .map(({absence}) => (
      <ListRow
        key={absence.id}
        leading={<IconTile icon="beach" tone="neutral" />}
        title={absence.employeeName}
        subtitle={describeAbsence(absence)}
        onPress={() => navigation.navigate('LeaveRequest', {leaveId: absence.id})}
      />
    ));

  return (
    <Section
      title={formatLocalDate(date, 'longDay')}
      action={<TextButton label="Add shift" onPress={() => onEdit({date})} />}>
      <RowGroup>
        {shiftRows.length > 0 ? (
          shiftRows
        ) : (
          <ListRow
            leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
            title="No shifts on this day"
            subtitle="Tap a cell to add one."
          />
        )}
        {absenceRows}
      </RowGroup>
    </Section>
  );
}

export function WeekTotals({schedule: {rows, scheduledMinutes, plannedWages}}) {
  const {formatMoney} = useFormatters();
  return (
    <Section title="Hours this week">
      <RowGroup>
        {rows
          .filter(row => row.shifts.length > 0)
          .map(row => (
            <DetailRow
              key={row.employeeId}
              label={row.employeeName}
              value={formatMinutes(row.scheduledMinutes)}
            />
          ))}
        <DetailRow label="Everyone" value={formatMinutes(scheduledMinutes)} />
        {plannedWages && <DetailRow label="Planned wages" value={formatMoney(plannedWages)} />}
      </RowGroup>
      {plannedWages && <Text variant="caption">Wages include this week’s share of monthly salaries.</Text>}
    </Section>
  );
}
