import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {AgeingCard} from './AgeingCard';
import {FinanceHeader} from './FinanceHeader';
import {OwedRefundsCard} from './OwedRefundsCard';
import {
  Button,
  CardList,
  EmptyView,
  ErrorNotice,
  IconTile,
  QueryFallback,
  SummaryBesideList,
  Text,
} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {useOwedRefunds} from '../../services/api/activities';
import {useBalances, useReceivables} from '../../services/api/finance';
import {countDaysBetween} from '../../utils/dateRanges';
import {getLocalDate} from '../../utils/dates';
import {formatPlural} from '../../utils/text';
import {Amount, AmountRow} from '../common/Amount';
import {SettlementSheet} from '../common/SettlementSheet';

// The payout sheet's list is not virtualized, and the server limits the size of a settlement.
const MAX_PAYOUT_ORDERS = 1000;

export function ReceivablesView({segments}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const {formatInstant} = useFormatters();
  const today = useToday();
  const queryOptions = {enabled: useIsFocused()};
  const balancesQuery = useBalances(queryOptions);
  const query = useReceivables(queryOptions);
  const hasOwedRefunds = balancesQuery.data?.owedRefunds.count > 0;
  const refundsQuery = useOwedRefunds({enabled: queryOptions.enabled && hasOwedRefunds});
  const refunds = hasOwedRefunds ? refundsQuery.data?.items : [];
  const canSettle = Boolean(query.data && refunds) && query.data.length + refunds.length > 0;
  const [isSettling, setIsSettling] = useState(false);
  const formatAge = order => {
    const dayCount = countDaysBetween(getLocalDate(order.at, company), today);
    return dayCount > 0 ? formatPlural(dayCount, 'day') : 'Today';
  };
  const columns = [
    {
      title: 'Order',
      flex: 2,
      renderCell: order => (
        <Text variant="strong" numberOfLines={2}>
          {order.externalRef}
        </Text>
      ),
    },
    {title: 'Ordered', flex: 2.6, renderCell: order => formatInstant(order.at, 'dateAndTime')},
    {title: 'Age', isOptional: true, renderCell: formatAge},
    {title: 'Amount', flex: 1.6, isNumeric: true, renderCell: order => <Amount value={order.total} />},
  ];

  const summary = (
    <>
      <AgeingCard
        title={hasOwedRefunds ? 'Orders not paid out' : 'Owed to you'}
        query={balancesQuery}
        name="receivables"
        describeBracket={bracket =>
          bracket === 'current' ? 'From today' : `${bracket.replace('over', 'Over')} days old`
        }
      />
      {hasOwedRefunds && <OwedRefundsCard balances={balancesQuery.data} />}
      {refundsQuery.isLoadingError && (
        <ErrorNotice error={refundsQuery.error} onRetry={refundsQuery.refetch} />
      )}
      {canSettle && (
        <Button label="Record a payout" icon="bank-transfer-in" onPress={() => setIsSettling(true)} />
      )}
    </>
  );
  const emptyView = (
    <EmptyView
      icon="check-circle-outline"
      tone="success"
      sideIcons={['web', 'bank-outline']}
      title="Nothing is owed to you"
      message="Online orders wait here until they’ve been paid out."
    />
  );
  const renderList = inlineSummary => (
    <>
      <CardList
        header={inlineSummary}
        items={query.data ?? []}
        columns={columns}
        renderRow={(order, onPress) => (
          <AmountRow
            leading={<IconTile icon="web" tone="indigo" />}
            title={order.externalRef}
            subtitle={formatInstant(order.at, 'dateAndTime')}
            amount={order.total}
            onPress={onPress}
          />
        )}
        onPressItem={order => navigation.navigate('Receipt', {saleId: order.id})}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={() => Promise.all([query.refetch(), balancesQuery.refetch(), refundsQuery.refetch()])}
        pagedQuery={query}
      />
      {isSettling && (
        <SettlementSheet
          orders={query.data.slice(0, MAX_PAYOUT_ORDERS)}
          refunds={refunds}
          hasMore={query.hasNextPage || query.data.length > MAX_PAYOUT_ORDERS}
          onClose={() => setIsSettling(false)}
        />
      )}
    </>
  );
  return (
    <SummaryBesideList
      header={
        <FinanceHeader
          segments={segments}
          reportParams={{type: 'receivable_payable', from: today, to: today}}
        />
      }
      summary={!query.isLoadingError && summary}
      listFlex={2}
      renderList={renderList}
    />
  );
}
