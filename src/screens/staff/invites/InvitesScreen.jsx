import {InviteButton} from './InviteButton';
import {describeInviteState, INVITE_BADGES} from './inviteLabels';
import {InviteRow} from './InviteRow';
import {
  CardList,
  EmptyView,
  QueryFallback,
  Screen,
  ScreenHeader,
  StatusBadge,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useInvites} from '../../../services/api/invites';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {describePosition, formatInviteCode} from '../../common/hiringLabels';

function renderStatus(invite) {
  return <StatusBadge {...INVITE_BADGES[invite.status]} />;
}

export function InvitesScreen({navigation}) {
  const {formatInstant} = useFormatters();
  const query = useInvites();
  const describeState = invite => describeInviteState(invite, formatInstant);

  const header = (
    <>
      <ScreenHeader title="Invite codes">
        {query.data?.length !== 0 && <InviteButton label="New" aria-label="New invite" isSmall />}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  const emptyView = (
    <EmptyView
      icon="ticket-confirmation-outline"
      sideIcons={['qrcode', 'email-outline']}
      title="No invites yet"
      message="Send a code or a link to the person you want to hire.">
      <InviteButton />
    </EmptyView>
  );

  return (
    <Screen hasOwnList header={header}>
      <CardList
        items={query.data ?? []}
        columns={[
          {
            title: 'Code',
            renderCell: invite => <Text variant="strong">{formatInviteCode(invite.code)}</Text>,
          },
          {title: 'Job', flex: 2, renderCell: describePosition},
          {title: 'Details', flex: 2.5, renderCell: describeState},
          {title: 'Status', renderCell: renderStatus},
        ]}
        renderRow={invite => <InviteRow invite={invite} />}
        onPressItem={invite => navigation.navigate('Invite', {inviteId: invite.id})}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
