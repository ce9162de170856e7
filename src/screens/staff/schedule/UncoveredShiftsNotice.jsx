import {Notice} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useMembership} from '../../../hooks/useWorkspace';
import {getLocalDate} from '../../../utils/dates';
import {formatPlural} from '../../../utils/text';

/** Warns of upcoming shifts of deactivated members. `onEdit` gets the props of a ShiftSheet. */
export function UncoveredShiftsNotice({schedule, onEdit}) {
  const {company} = useMembership();
  const nowMs = useNow();
  return schedule.rows
    .filter(row => !row.isActive)
    .map(row => {
      const shifts = row.shifts.filter(shift => Date.parse(shift.start) > nowMs);
      const editFirstShift = () =>
        onEdit({row, shift: shifts[0], date: getLocalDate(shifts[0].start, company)});
      return (
        shifts.length > 0 && (
          <Notice
            key={row.employeeId}
            tone="warning"
            message={`${formatPlural(shifts.length, 'shift needs', 'shifts need')} someone else`}
            detail={`${row.employeeName} no longer works here.`}
            action={{label: 'Reassign', onPress: editFirstShift}}
          />
        )
      );
    });
}
