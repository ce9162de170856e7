import {useQueryClient} from '@tanstack/react-query';

import {
  HeaderButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  Section,
  ShortcutRow,
  ShortcutTile,
  SplitView,
  TabHeader,
  Text,
} from '../../components';
import {useMembership, usePermission} from '../../hooks/useWorkspace';
import {HIRING_QUERY_ROOTS, SCHEDULE_QUERY_ROOTS} from '../../services/api/queryKeys';
import {refetchQueryRoots} from '../../services/queryClient';
import {ClockCard} from '../common/clock/ClockCard';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {InviteButton} from './invites/InviteButton';
import {ApprovalsPreview, InvitesPreview, OwnShiftsPreview} from './StaffPreviews';
import {TimeToCheck, WorkingNow} from './timesheets/AttendanceSections';

const LINKS = {
  Schedule: {label: 'Schedule', icon: 'calendar-month-outline', tone: 'primary'},
  Leave: {label: 'Leave', icon: 'beach', tone: 'teal'},
  Payroll: {label: 'Payroll', icon: 'cash-multiple', tone: 'success'},
  Team: {label: 'Team', icon: 'account-group-outline', tone: 'indigo'},
  OwnShifts: {label: 'Shifts', icon: 'calendar-month-outline', tone: 'primary'},
  Timesheet: {label: 'Hours', icon: 'clock-outline', tone: 'indigo'},
  OwnPayslips: {label: 'Payslips', icon: 'cash-multiple', tone: 'success'},
  OwnProfile: {label: 'Profile', icon: 'card-account-details-outline', tone: 'warning'},
};
const SHORTCUTS_BY_ROLE = {
  owner: ['Schedule', 'Leave', 'Payroll', 'Team'],
  manager: ['Schedule', 'Leave', 'OwnPayslips', 'Team'],
  cashier: ['OwnShifts', 'Leave', 'OwnPayslips', 'Timesheet'],
};
const OWN_ROUTE_NAMES = ['OwnShifts', 'Timesheet', 'OwnPayslips', 'OwnProfile'];

export function StaffScreen({navigation}) {
  const queryClient = useQueryClient();
  const {company, role, storeId, stores} = useMembership();
  const canManageStaff = usePermission('manage_staff');
  const canManageTime = usePermission('manage_time');
  const shortcuts = SHORTCUTS_BY_ROLE[role];

  const header = (
    <>
      <TabHeader
        title="Staff"
        eyebrow={
          <Text variant="caption" numberOfLines={1}>
            {storeId ? stores[0].name : company.name}
          </Text>
        }>
        {canManageStaff && (
          <InviteButton icon="account-plus-outline" component={HeaderButton} variant="primary" />
        )}
      </TabHeader>
      <ConnectionBanner />
    </>
  );
  const mainSections = (
    <>
      <ClockCard />
      <ShortcutRow>
        {shortcuts.map(routeName => (
          <ShortcutTile
            key={routeName}
            {...LINKS[routeName]}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ShortcutRow>
      {canManageTime && (
        <>
          <ApprovalsPreview />
          <TimeToCheck />
        </>
      )}
    </>
  );
  const otherSections = (
    <>
      {canManageTime ? <WorkingNow /> : <OwnShiftsPreview />}
      {canManageStaff && <InvitesPreview />}
      <Section title="You">
        <RowGroup>
          {OWN_ROUTE_NAMES.filter(routeName => !shortcuts.includes(routeName)).map(routeName => {
            const {label, icon, tone} = LINKS[routeName];
            return (
              <ListRow
                key={routeName}
                leading={<IconTile icon={icon} tone={tone} />}
                title={`Your ${label.toLowerCase()}`}
                onPress={() => navigation.navigate(routeName)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );

  return (
    <Screen
      header={header}
      onRefresh={() => refetchQueryRoots(queryClient, [...HIRING_QUERY_ROOTS, ...SCHEDULE_QUERY_ROOTS])}>
      <SplitView start={mainSections} end={otherSections} />
    </Screen>
  );
}
