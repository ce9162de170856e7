import {useNavigation} from '@react-navigation/native';

import {describePeriodTimes, REVIEW_LABELS} from './periodLabels';
import {Avatar, IconTile, ListRow, RowGroup, Section, StatusBadge, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useMembership} from '../../../hooks/useWorkspace';
import {useAttendance, useServerOffsetMs} from '../../../services/api/attendance';
import {useEmployees} from '../../../services/api/employees';
import {countMinutes, formatMinutes, getLocalDate} from '../../../utils/dates';
import {joinParts} from '../../../utils/text';
import {ListPreview} from '../ListPreview';

function StaffPeriodRow({period: {employeeId, employeeName, at}, hasTimesheet = true, ...rowProps}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const openTimesheet = () => navigation.navigate('Timesheet', {employeeId, date: getLocalDate(at, company)});
  return (
    <ListRow
      leading={<Avatar name={employeeName} />}
      title={employeeName}
      onPress={hasTimesheet ? openTimesheet : undefined}
      {...rowProps}
    />
  );
}

/** Return `canOpenTimesheet(employeeId)`. A manager sees the owner at work, but not the owner's timesheet. */
function useTimesheetAccess() {
  const {storeId} = useMembership();
  const employees = useEmployees({active: true, limit: 200}, {enabled: storeId !== null}).data ?? [];
  return employeeId =>
    storeId === null ||
    employees.some(employee => employee.id === employeeId && employee.storeId === storeId);
}

export function WorkingNow() {
  const canOpenTimesheet = useTimesheetAccess();
  const {stores} = useMembership();
  const {formatInstant} = useFormatters();
  const nowMs = useNow() + useServerOffsetMs();
  const query = useAttendance();
  return (
    <ListPreview
      title="Working now"
      routeName="Timesheets"
      linkLabel="Timesheets"
      query={query}
      items={query.data?.working}
      maxRowCount={Infinity}
      renderRow={period => (
        <StaffPeriodRow
          key={period.id}
          period={period}
          hasTimesheet={canOpenTimesheet(period.employeeId)}
          subtitle={joinParts([
            `Since ${formatInstant(period.start, 'time')}`,
            stores.length > 1 && stores.find(({id}) => id === period.storeId)?.name,
          ])}
          trailing={
            <Text variant="strong" isTabular>
              {formatMinutes(countMinutes(period.start, nowMs))}
            </Text>
          }
        />
      )}
      emptyRow={
        <ListRow leading={<IconTile icon="clock-outline" tone="neutral" />} title="Nobody is clocked in" />
      }
    />
  );
}

/** The entries that are unpaid until the user has checked them. Renders nothing if there are none. */
export function TimeToCheck({storeId}) {
  const {company} = useMembership();
  const {formatInstant} = useFormatters();
  const periods = useAttendance(storeId).data?.needsReview ?? [];
  return (
    periods.length > 0 && (
      <Section title="Time to check">
        <RowGroup>
          {periods.map(period => (
            <StaffPeriodRow
              key={period.id}
              period={period}
              subtitle={`${formatInstant(period.at, 'day')} · ${describePeriodTimes(period, company)}`}
              trailing={<StatusBadge label={REVIEW_LABELS[period.status]} tone="danger" />}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
