import {useNavigation} from '@react-navigation/native';

import {MOVE_KINDS} from './moveKinds';
import {useOwnWarehouses} from './useWarehouses';
import {CardList, IconTile, ListRow, QueryFallback, StatusBadge, Text} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {formatRelativeDay, getLocalDate} from '../../utils/dates';
import {formatSignedCount, joinParts} from '../../utils/text';

function renderDelta({delta}) {
  return (
    <Text variant="strong" color={delta > 0 ? 'success' : 'heading'} isTabular>
      {formatSignedCount(delta)}
    </Text>
  );
}

/** The stock moves of the paged `query`, by day. With `showsProduct` they are of many products. */
export function MoveList({query, showsProduct = false, header, emptyView}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const {formatInstant, formatMoney} = useFormatters();
  const today = useToday();
  const hasSeveralWarehouses = useOwnWarehouses().length > 1;

  function describeReason({kind, reason, unitCost}) {
    return joinParts([reason, kind === 'receive' && unitCost && `${formatMoney(unitCost)} each`]);
  }

  function renderRow(move, onPress) {
    const {label, icon, tone} = MOVE_KINDS[move.kind];
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={showsProduct ? move.productName : label}
        subtitle={joinParts([showsProduct && label, describeReason(move)])}
        trailing={renderDelta(move)}
        onPress={onPress}>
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

  const columns = [
    {title: 'Time', flex: 1.1, renderCell: move => formatInstant(move.at, 'time')},
    {title: 'Product', flex: 2.2, renderCell: move => move.productName},
    {title: 'Change', flex: 1.8, renderCell: move => <StatusBadge {...MOVE_KINDS[move.kind]} />},
    {title: 'Reason', flex: 1.9, renderCell: describeReason},
    hasSeveralWarehouses && {title: 'Warehouse', flex: 1.3, renderCell: move => move.warehouseName},
    {title: 'By', flex: 1.3, renderCell: move => move.authorName ?? ''},
    {title: 'Units', flex: 0.7, isNumeric: true, renderCell: renderDelta},
  ].filter(Boolean);

  return (
    <CardList
      header={header}
      items={query.data ?? []}
      columns={showsProduct ? columns : undefined}
      renderRow={renderRow}
      getSectionTitle={move => formatRelativeDay(getLocalDate(move.at, company), today)}
      isItemPressable={move => MOVE_KINDS[move.kind].hasReceipt}
      onPressItem={move => navigation.navigate('Receipt', {saleId: move.refId})}
      emptyView={query.data ? emptyView : <QueryFallback query={query} />}
      onRefresh={query.refetch}
      pagedQuery={query}
    />
  );
}
