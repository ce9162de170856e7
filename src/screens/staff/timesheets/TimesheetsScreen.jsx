import {
  Avatar,
  CardList,
  EmptyView,
  ListRow,
  QueryFallback,
  RangeStepper,
  ScopePicker,
  Screen,
  ScreenHeader,
  StatusBadge,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {useTimesheets} from '../../../services/api/attendance';
import {formatMinutes} from '../../../utils/dates';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';
import {PERSON_COLUMN} from '../personColumn';
import {useWeekParam} from '../useWeekParam';
import {TimeToCheck} from './AttendanceSections';

function renderReviewBadge({reviewCount}) {
  return reviewCount > 0 ? <StatusBadge label={`${reviewCount} to check`} tone="danger" /> : undefined;
}

const COLUMNS = [
  PERSON_COLUMN,
  {title: 'Entries', renderCell: renderReviewBadge},
  {title: 'Scheduled', isNumeric: true, renderCell: timesheet => formatMinutes(timesheet.scheduledMinutes)},
  {title: 'Worked', isNumeric: true, renderCell: timesheet => formatMinutes(timesheet.workedMinutes)},
  {title: 'Overtime', isNumeric: true, renderCell: timesheet => formatMinutes(timesheet.overtimeMinutes)},
];

function renderRow(timesheet, onPress) {
  return (
    <ListRow
      leading={<Avatar name={timesheet.employeeName} />}
      title={timesheet.employeeName}
      subtitle={`${formatMinutes(timesheet.workedMinutes)} of ${formatMinutes(timesheet.scheduledMinutes)} scheduled`}
      trailing={renderReviewBadge(timesheet)}
      onPress={onPress}
    />
  );
}

export function TimesheetsScreen({navigation, route}) {
  const {stores} = useMembership();
  const storeId = stores.find(({id}) => id === route.params?.storeId)?.id;
  const {date, weekStart, stepperProps} = useWeekParam();
  const query = useTimesheets({storeId, weekStart});
  const header = (
    <>
      <ScreenHeader title="Timesheets" />
      <RangeStepper
        {...stepperProps}
        subtitle={
          <ScopePicker
            label="Store"
            options={buildEntityOptions(stores, 'All stores')}
            value={storeId ?? null}
            onChange={value => navigation.setParams({storeId: value ?? undefined})}
          />
        }
      />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen hasOwnList header={header}>
      <CardList
        header={<TimeToCheck storeId={storeId} />}
        items={query.data?.timesheets.map(timesheet => ({...timesheet, id: timesheet.employeeId})) ?? []}
        columns={COLUMNS}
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
