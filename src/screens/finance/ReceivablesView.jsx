import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {AgeingCard} from './AgeingCard';
import {FinanceHeader} from './FinanceHeader';
import {
  Button,
  CardList,
  EmptyView,
  IconTile,
  ListRow,
  QueryFallback,
  SummaryBesideList,
} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useBalances, useReceivables} from '../../services/api/finance';
import {Amount} from '../common/Amount';
import {SettlementSheet} from '../common/SettlementSheet';

export function ReceivablesView({segments}) {
  const navigation = useNavigation();
  const {formatInstant} = useFormatters();
  const today = useToday();
  const queryOptions = {enabled: useIsFocused()};
  const balancesQuery = useBalances(queryOptions);
  const query = useReceivables(queryOptions);
  const [isSettling, setIsSettling] = useState(false);
  const balance = balancesQuery.data?.receivables;

  const summary = balance && (
    <>
      <AgeingCard
        title="Owed to you"
        balance={balance}
        describeBracket={bracket =>
          bracket === 'current' ? 'From today' : `${bracket.replace('over', 'Over')} days old`
        }
      />
      {query.data?.length > 0 && (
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
        renderRow={(order, onPress) => (
          <ListRow
            leading={<IconTile icon="web" tone="indigo" />}
            title={order.externalRef}
            subtitle={formatInstant(order.at, 'dateAndTime')}
            trailing={<Amount value={order.total} />}
            onPress={onPress}
          />
        )}
        onPressItem={order => navigation.navigate('Receipt', {saleId: order.id})}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={() => Promise.all([query.refetch(), balancesQuery.refetch()])}
        pagedQuery={query}
      />
      {isSettling && (
        <SettlementSheet
          orders={query.data}
          hasMore={query.hasNextPage}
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
      summary={summary}
      renderList={renderList}
    />
  );
}
