import {useNavigation} from '@react-navigation/native';

import {IconTile, ListRow, Section, TextButton} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useTimesheet} from '../../../services/api/attendance';
import {useLeaveRequests} from '../../../services/api/leave';
import {getWeekStart} from '../../../utils/dates';
import {LeaveRow} from '../leave/LeaveRow';
import {ListPreview} from '../ListPreview';
import {TimesheetTotals} from '../timesheets/TimesheetTotals';

/** The current week's hours and the latest leave of a member whom the user supervises. */
export function TimeSections({employeeId}) {
  const navigation = useNavigation();
  const timesheetQuery = useTimesheet({employeeId, weekStart: getWeekStart(useToday())});
  const leaveQuery = useLeaveRequests({employeeId, status: ['pending', 'approved']});
  const timesheetLink = (
    <TextButton label="Timesheet" onPress={() => navigation.navigate('Timesheet', {employeeId})} />
  );
  return (
    <>
      <Section title="This week" action={timesheetLink}>
        <TimesheetTotals timesheet={timesheetQuery.data} hasFailed={timesheetQuery.isError} />
      </Section>
      <ListPreview
        title="Latest leave"
        query={leaveQuery}
        renderRow={request => <LeaveRow key={request.id} request={request} />}
        emptyRow={<ListRow leading={<IconTile icon="beach" tone="neutral" />} title="No leave yet" />}
      />
    </>
  );
}
