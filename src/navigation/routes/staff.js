import {ApplicationReviewScreen} from '../../screens/staff/approvals/ApplicationReviewScreen';
import {ApprovalsScreen} from '../../screens/staff/approvals/ApprovalsScreen';
import {InviteScreen} from '../../screens/staff/invites/InviteScreen';
import {InvitesScreen} from '../../screens/staff/invites/InvitesScreen';
import {MemberScreen} from '../../screens/staff/team/MemberScreen';
import {OwnProfileScreen} from '../../screens/staff/team/OwnProfileScreen';
import {TeamScreen} from '../../screens/staff/team/TeamScreen';

export const STAFF_ROUTES = [
  {name: 'OwnProfile', path: 'profile', title: 'Your profile', component: OwnProfileScreen},
  {name: 'Team', path: 'team', title: 'Team', permission: 'view_team', component: TeamScreen},
  {
    name: 'Employee',
    path: 'team/:employeeId',
    title: 'Team member',
    permission: 'view_team',
    component: MemberScreen,
  },
  {
    name: 'Approvals',
    path: 'approvals',
    title: 'Approvals',
    permission: 'manage_time',
    component: ApprovalsScreen,
  },
  {
    name: 'ApplicationReview',
    path: 'approvals/:applicationId',
    title: 'Entry application',
    permission: 'manage_staff',
    component: ApplicationReviewScreen,
  },
  {
    name: 'Invites',
    path: 'invites',
    title: 'Invite codes',
    permission: 'manage_staff',
    component: InvitesScreen,
  },
  {
    name: 'Invite',
    path: 'invites/:inviteId',
    title: 'Invite',
    permission: 'manage_staff',
    component: InviteScreen,
  },
];
