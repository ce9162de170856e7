import {useNavigation} from '@react-navigation/native';

import {MOVE_KINDS} from './moveKinds';
import {useOwnWarehouses} from './useWarehouses';
import {CardList, IconTile, ListRow, QueryFallback, Text} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {formatRelativeDay, getLocalDate} from '../../utils/dates';
import {formatSignedCount} from '../../utils/text';

function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

function MoveRow({move, showsProduct}) {
  const navigation = useNavigation();
  const {formatInstant, formatMoney} = useFormatters();
  const hasSeveralWarehouses = useOwnWarehouses().length > 1;
  const {label, icon, tone, hasReceipt} = MOVE_KINDS[move.kind];
  const unitCost = move.kind === 'receive' && move.unitCost && `${formatMoney(move.unitCost)} each`;

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={showsProduct ? move.productName : label}
      subtitle={joinParts([showsProduct && label, move.reason, unitCost])}
      trailing={
        <Text variant="strong" color={move.delta > 0 ? 'success' : 'heading'} isTabular>
          {formatSignedCount(move.delta)}
        </Text>
      }
      onPress={hasReceipt ? () => navigation.navigate('Receipt', {saleId: move.refId}) : undefined}>
      <Text variant="caption">
        {joinParts([
          formatInstant(move.at, 'time'),
          move.authorName,
          hasSeveralWarehouses && move.warehouseName,
        ])}
      </Text>
    </ListRow>
  );
}

/** The stock moves of the paged `query`, by day. */
export function MoveList({query, showsProduct = false, header, emptyView}) {
  const {company} = useMembership();
  const today = useToday();
  return (
    <CardList
      header={header}
      items={query.data ?? []}
      renderRow={move => <MoveRow move={move} showsProduct={showsProduct} />}
      getSectionTitle={move => formatRelativeDay(getLocalDate(move.at, company), today)}
      emptyView={query.data ? emptyView : <QueryFallback query={query} />}
      onRefresh={query.refetch}
      pagedQuery={query}
    />
  );
}
