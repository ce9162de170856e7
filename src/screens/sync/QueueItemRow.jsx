import {useNavigation} from '@react-navigation/native';

import {IconTile, ListRow, StatusBadge} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {buildQueuedSale} from '../../utils/receipt';
import {joinParts} from '../../utils/text';
import {SaleRow} from '../common/SaleRows';

/** A snapshot of a queued sale or clock event. Its `refusal` is null unless it needs attention. */
export function QueueItemRow({item}) {
  const navigation = useNavigation();
  const {company, stores} = useMembership();
  const account = useAccount().data;
  const {formatInstant} = useFormatters();
  const time = formatInstant(item.payload.leftAt ?? item.occurredAt, 'dayAndTime');
  if (item.kind === 'sale') {
    return (
      <SaleRow
        sale={buildQueuedSale(item, {company, stores, account})}
        subtitle={time}
        onPress={() => navigation.navigate('Receipt', {saleId: item.id})}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="clock-outline" tone="teal" />}
      title={`Clocked ${item.payload.kind}`}
      subtitle={joinParts([time, item.authorId !== account.id && 'A colleague'])}
      trailing={item.refusal ? undefined : <StatusBadge label="Pending sync" tone="warning" />}
    />
  );
}
