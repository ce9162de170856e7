import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {
  Card,
  CardList,
  ListRow,
  QueryFallback,
  Section,
  SegmentedControl,
  SheetButton,
  Stack,
  StatusBadge,
  Text,
  TextButton,
} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {
  useActivityOrders,
  useActivityReceivables,
  useActivityResults,
  useRefusedOrders,
} from '../../../../services/api/activities';
import {QUERY_ROOTS} from '../../../../services/api/queryKeys';
import {refetchQueryRoots} from '../../../../services/queryClient';
import {formatCount, joinParts} from '../../../../utils/text';
import {SettlementSheet} from '../../../common/SettlementSheet';
import {RefusedOrdersNotice} from '../RefusedOrdersNotice';

const REFUSAL_LABELS = {
  cap_exceeded: 'Over the cap',
  activity_not_published: 'Not published',
  activity_cancelled: 'After cancelling',
};

function getOrderBadge({code, settledAt}) {
  if (code) {
    return {label: REFUSAL_LABELS[code], tone: 'danger'};
  }
  return settledAt ? {label: 'Settled', tone: 'success'} : {label: 'Owed to you', tone: 'warning'};
}

function OrderRow({order, onPress}) {
  const {formatInstant, formatMoney} = useFormatters();
  return (
    <ListRow
      title={order.externalRef}
      subtitle={joinParts([
        formatInstant(order.at, 'dayAndTime'),
        order.qty > 1 && `quantity ${formatCount(order.qty)}`,
        order.isOutsideWindow && 'outside the sale window',
      ])}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="strong" isTabular>
            {formatMoney(order.total)}
          </Text>
          <StatusBadge {...getOrderBadge(order)} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}

/** An activity's booked or refused orders, under `children`. */
export function OrderList({activityId, isOnSale, children}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const bookedQuery = useActivityOrders(activityId);
  const refusedQuery = useRefusedOrders(activityId);
  const receivables = useActivityReceivables(activityId).data;
  const refusedCount = useActivityResults(activityId).data?.refusedOrderCount ?? 0;
  const [view, setView] = useState('booked');
  const showsRefused = view === 'refused' && refusedCount > 0;
  const query = showsRefused ? refusedQuery : bookedQuery;

  const settleButton = receivables?.items.length > 0 && (
    <SheetButton
      component={TextButton}
      label="Record a payout"
      renderSheet={closeSheet => (
        <SettlementSheet
          orders={receivables.items}
          hasMore={receivables.nextCursor !== null}
          onClose={closeSheet}
        />
      )}
    />
  );
  const header = (
    <Stack gap="lg">
      {refusedCount > 0 && <RefusedOrdersNotice count={refusedCount} />}
      {children}
      <Section title="Orders" action={settleButton}>
        {refusedCount > 0 && (
          <SegmentedControl
            label="Orders"
            options={[
              {value: 'booked', label: 'Booked'},
              {value: 'refused', label: 'Refused'},
            ]}
            value={view}
            onChange={setView}
          />
        )}
      </Section>
    </Stack>
  );
  const emptyView = (
    <Card>
      <Text color="textMuted" align="center">
        {isOnSale ? 'Orders show up here the moment they arrive.' : 'No order was booked.'}
      </Text>
    </Card>
  );

  return (
    <CardList
      header={header}
      items={query.data?.map(order => ({id: order.externalRef, ...order})) ?? []}
      renderRow={(order, onPress) => <OrderRow order={order} onPress={onPress} />}
      onPressItem={showsRefused ? undefined : order => navigation.navigate('Receipt', {saleId: order.id})}
      emptyView={query.data ? emptyView : <QueryFallback query={query} />}
      onRefresh={() => refetchQueryRoots(queryClient, [QUERY_ROOTS.activities])}
      pagedQuery={query}
    />
  );
}
