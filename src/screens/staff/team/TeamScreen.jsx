import {EmployeeRow} from './EmployeeRow';
import {CardList, QueryFallback, Screen, ScreenHeader, Text} from '../../../components';
import {usePermission} from '../../../hooks/useWorkspace';
import {useEmployees} from '../../../services/api/employees';
import {formatDateRange, formatLocalDate} from '../../../utils/dates';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {ROLE_LABELS} from '../../common/labels';
import {InviteButton} from '../invites/InviteButton';
import {describeWeekdays} from '../jobTerms';
import {PersonAvatar} from '../PersonAvatar';

function renderName(employee) {
  return (
    <>
      <PersonAvatar person={employee} />
      <Text variant="strong" numberOfLines={2}>
        {employee.fullName}
      </Text>
    </>
  );
}

const COLUMNS = [
  {title: 'Name', flex: 2.2, renderCell: renderName},
  {title: 'Role', renderCell: ({role}) => ROLE_LABELS[role]},
  {title: 'Store', flex: 1.3, renderCell: ({storeName}) => storeName ?? 'All stores'},
  {title: 'Work days', flex: 1.3, renderCell: ({workWeekdays}) => describeWeekdays(workWeekdays)},
  {
    title: 'Employed',
    flex: 2,
    renderCell: ({startDate, endDate}) =>
      endDate ? formatDateRange(startDate, endDate) : `From ${formatLocalDate(startDate)}`,
  },
];

export function TeamScreen({navigation}) {
  const canInvite = usePermission('manage_staff');
  const query = useEmployees({});
  const header = (
    <>
      <ScreenHeader title="Team">{canInvite && <InviteButton label="Invite" isSmall />}</ScreenHeader>
      <ConnectionBanner />
    </>
  );
  return (
    <Screen hasOwnList header={header}>
      <CardList
        items={query.data ?? []}
        columns={COLUMNS}
        renderRow={employee => <EmployeeRow employee={employee} />}
        getSectionTitle={employee => (employee.active ? 'Current' : 'Former')}
        onPressItem={employee => navigation.navigate('Employee', {employeeId: employee.id})}
        emptyView={<QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
