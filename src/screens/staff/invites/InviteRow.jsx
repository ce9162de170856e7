import {useNavigation} from '@react-navigation/native';

import {describeInviteState, INVITE_BADGES} from './inviteLabels';
import {IconTile, ListRow, StatusBadge} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {describePosition, formatInviteCode} from '../../common/hiringLabels';

export function InviteRow({invite}) {
  const navigation = useNavigation();
  const {formatInstant} = useFormatters();
  return (
    <ListRow
      leading={
        <IconTile icon="ticket-confirmation-outline" tone={invite.status === 'open' ? 'teal' : 'neutral'} />
      }
      title={formatInviteCode(invite.code)}
      subtitle={`${describePosition(invite)}\n${describeInviteState(invite, formatInstant)}`}
      trailing={<StatusBadge {...INVITE_BADGES[invite.status]} />}
      onPress={() => navigation.navigate('Invite', {inviteId: invite.id})}
    />
  );
}
