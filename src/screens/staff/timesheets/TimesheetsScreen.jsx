import {TimeToCheck} from './AttendanceSections';
import {
  Avatar,
  CardList,
  EmptyView,
  ListRow,
  QueryFallback,
  ScopePicker,
  Screen,
  StatusBadge,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {useTimesheets} from '../../../services/api/attendance';
import {formatMinutes} from '../../../utils/dates';
import {buildEntityOptions} from '../../common/labels';
import {PERSON_COLUMN} from '../personColumn';
import {useWeekParam} from '../useWeekParam';
import {WeekHeader} from '../WeekHeader';

function renderReviewBadge({reviewCount}) {
  return reviewCount > 0 ? <StatusBadge label={`${reviewCount} to check`} tone="danger" /> : undefined;
}

const COLUMNS = [
  PERSON_COLUMN,
  {title: 'Entries', renderCell: timesheet => renderReviewBadge(timesheet) ?? 'Nothing to check'},
  {title: 'Scheduled', isNumeric: true, renderCell: timesheet => formatMinutes(timesheet.scheduledMinutes)},
  {title: 'Worked', isNumeric: true, renderCell: timesheet => formatMinutes(timesheet.workedMinutes)},
  {title: 'Overtime', isNumeric: true, renderCell: timesheet => formatMinutes(timesheet.overtimeMinutes)},
];

function describeWeek({workedMinutes, scheduledMinutes}) {
  if (scheduledMinutes > 0) {
    return `${formatMinutes(workedMinutes)} of ${formatMinutes(scheduledMinutes)} scheduled`;
  }
  return workedMinutes > 0 ? `${formatMinutes(workedMinutes)} without a shift` : 'No shifts or hours';
}

function renderRow(timesheet, onPress) {
  return (
    <ListRow
      leading={<Avatar name={timesheet.employeeName} />}
      title={timesheet.employeeName}
      subtitle={describeWeek(timesheet)}
      trailing={renderReviewBadge(timesheet)}
      onPress={onPress}
    />
  );
}

export function TimesheetsScreen({navigation, route}) {
  const {stores} = useMembership();
  const storeId = stores.find(({id}) => id === route.params?.storeId)?.id;
  const {date, weekStart} = useWeekParam();
  const query = useTimesheets({storeId, weekStart});
  const timesheets =
    query.data?.timesheets.map(timesheet => ({...timesheet, id: timesheet.employeeId})) ?? [];
  const storePicker = (
    <ScopePicker
      label="Store"
      options={buildEntityOptions(stores, 'All stores')}
      value={storeId ?? null}
      onChange={value => navigation.setParams({storeId: value ?? undefined})}
    />
  );
  return (
    <Screen hasOwnList header={<WeekHeader title="Timesheets" storePicker={storePicker} />}>
      <CardList
        header={<TimeToCheck storeId={storeId} />}
        items={timesheets}
        columns={COLUMNS}
        getSectionTitle={() => 'Hours by person'}
        renderRow={renderRow}
        onPressItem={({employeeId}) => navigation.navigate('Timesheet', {employeeId, date})}
        emptyView={
          query.data ? (
            <EmptyView
              icon="account-clock-outline"
              title="Nobody works at this store yet"
              message="Invite someone from the Staff tab."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
