import {Card, FigureRow} from '../../../components';
import {formatMinutes} from '../../../utils/dates';

const TOTAL_LABELS = {workedMinutes: 'Worked', scheduledMinutes: 'Scheduled', overtimeMinutes: 'Overtime'};

/** The totals of one person's week. Without a `timesheet` they are loading, unless `hasFailed`. */
export function TimesheetTotals({timesheet, hasFailed}) {
  const figures = Object.entries(TOTAL_LABELS).map(([name, label]) => ({
    label,
    text: timesheet && formatMinutes(timesheet[name]),
  }));
  return (
    <Card>
      <FigureRow figures={figures} hasFailed={hasFailed} />
    </Card>
  );
}
