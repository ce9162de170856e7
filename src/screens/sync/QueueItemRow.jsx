import {useNavigation} from '@react-navigation/native';

import {IconTile, ListRow, StatusBadge} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useAccount} from '../../services/api/account';
import {useServerOffsetMs} from '../../services/api/attendance';
import {joinParts} from '../../utils/text';
import {SaleRow} from '../common/SaleRows';
import {useQueuedSaleBuilder} from '../common/useQueuedSales';

function QueuedSaleRow({item}) {
  const navigation = useNavigation();
  const buildSale = useQueuedSaleBuilder();
  const {formatInstant} = useFormatters();
  return (
    <SaleRow
      sale={buildSale(item)}
      subtitle={formatInstant(item.occurredAt, 'dayAndTime')}
      onPress={() => navigation.navigate('Receipt', {saleId: item.id})}
    />
  );
}

function QueuedClockRow({item: {payload, occurredAt, authorId, refusal}}) {
  const account = useAccount().data;
  const {formatInstant} = useFormatters();
  const serverTimeMs = Date.parse(occurredAt) + useServerOffsetMs();
  return (
    <ListRow
      leading={<IconTile icon="clock-outline" tone="teal" />}
      title={`Clocked ${payload.kind}`}
      subtitle={joinParts([
        formatInstant(payload.leftAt ?? serverTimeMs, 'dayAndTime'),
        authorId !== account.id && 'A colleague',
      ])}
      trailing={refusal ? undefined : <StatusBadge label="Pending sync" tone="warning" />}
    />
  );
}

/** A snapshot of a queued sale or clock event. Its `refusal` is null unless it needs attention. */
export function QueueItemRow({item}) {
  return item.kind === 'sale' ? <QueuedSaleRow item={item} /> : <QueuedClockRow item={item} />;
}
