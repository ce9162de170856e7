import {IconTile, ListRow} from '../../components';
import {ApprovalRow} from './approvals/ApprovalRow';
import {useApprovals} from './approvals/useApprovals';
import {InviteRow} from './invites/InviteRow';
import {ListPreview} from './ListPreview';
import {OwnShiftRow} from './schedule/OwnShiftRow';
import {useUpcomingShifts} from './schedule/useUpcomingShifts';
import {useInvites} from '../../services/api/invites';

export function ApprovalsPreview() {
  const query = useApprovals({isDecided: false});
  return (
    <ListPreview
      title="Approvals"
      routeName="Approvals"
      query={query}
      renderRow={approval => <ApprovalRow key={approval.id} approval={approval} />}
      emptyRow={
        <ListRow
          leading={<IconTile icon="check" tone="success" />}
          title="Nothing to approve"
          subtitle="Requests show up here as they arrive."
        />
      }
    />
  );
}

export function InvitesPreview() {
  const query = useInvites();
  return (
    <ListPreview
      title="Invites"
      routeName="Invites"
      query={query}
      items={query.data?.filter(invite => invite.status === 'open')}
      renderRow={invite => <InviteRow key={invite.id} invite={invite} />}
      emptyRow={
        <ListRow
          leading={<IconTile icon="ticket-confirmation-outline" tone="neutral" />}
          title="No open invites"
        />
      }
    />
  );
}

export function OwnShiftsPreview() {
  const query = useUpcomingShifts();
  return (
    <ListPreview
      title="Coming up"
      routeName="OwnShifts"
      query={query}
      renderRow={shift => <OwnShiftRow key={shift.id} shift={shift} />}
      emptyRow={
        <ListRow
          leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
          title="No shifts coming up"
        />
      }
    />
  );
}
