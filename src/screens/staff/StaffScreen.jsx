import {useQueryClient} from '@tanstack/react-query';

import {
  Avatar,
  Button,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SheetButton,
  ShortcutTile,
  SplitView,
  TabHeader,
  Text,
} from '../../components';
import {useMembership, usePermission} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {HIRING_QUERY_ROOTS} from '../../services/api/queryKeys';
import {refetchQueryRoots} from '../../services/queryClient';
import {useLayout} from '../../theme';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {NewInviteSheet} from './invites/NewInviteSheet';
import {ApprovalsPreview, InvitesPreview, TeamPreview} from './StaffPreviews';
import {OwnProfile} from './team/OwnProfileScreen';

const OWNER_SHORTCUTS = [
  {label: 'Approvals', icon: 'account-check-outline', tone: 'indigo', routeName: 'Approvals'},
  {label: 'Team', icon: 'account-group-outline', tone: 'primary', routeName: 'Team'},
  {label: 'Invites', icon: 'ticket-confirmation-outline', tone: 'teal', routeName: 'Invites'},
  {label: 'You', icon: 'card-account-details-outline', tone: 'warning', routeName: 'OwnProfile'},
];

export function StaffScreen({navigation}) {
  const {isDesktop} = useLayout();
  const queryClient = useQueryClient();
  const {company, storeId, stores} = useMembership();
  const {fullName} = useAccount().data;
  const canManageStaff = usePermission('manage_staff');
  const canViewTeam = usePermission('view_team');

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
          <SheetButton
            {...(isDesktop ? {component: Button, isSmall: true} : {component: IconButton})}
            icon="account-plus-outline"
            label="Invite someone"
            renderSheet={closeSheet => <NewInviteSheet onClose={closeSheet} />}
          />
        )}
      </TabHeader>
      <ConnectionBanner />
    </>
  );

  return (
    <Screen header={header} onRefresh={() => refetchQueryRoots(queryClient, HIRING_QUERY_ROOTS)}>
      {canManageStaff && (
        <>
          <Row gap="sm" align="stretch">
            {OWNER_SHORTCUTS.map(({routeName, ...tileProps}) => (
              <ShortcutTile key={routeName} {...tileProps} onPress={() => navigation.navigate(routeName)} />
            ))}
          </Row>
          <SplitView
            start={
              <>
                <ApprovalsPreview />
                <InvitesPreview />
              </>
            }
            end={<TeamPreview />}
          />
        </>
      )}
      {canViewTeam && !canManageStaff && (
        <>
          <RowGroup>
            <ListRow
              leading={<Avatar name={fullName} />}
              title="Your profile"
              subtitle="Your job, details and pay"
              onPress={() => navigation.navigate('OwnProfile')}
            />
          </RowGroup>
          <TeamPreview />
        </>
      )}
      {!canViewTeam && <OwnProfile />}
    </Screen>
  );
}
