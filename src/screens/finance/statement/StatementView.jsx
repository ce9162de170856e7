import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';

import {BalanceCards} from './BalanceCards';
import {Breakdown} from './Breakdown';
import {ProfitCard} from './ProfitCard';
import {StatementLines} from './StatementLines';
import {
  IconTile,
  ListRow,
  ListSkeleton,
  LoadingView,
  QueryFallback,
  RowGroup,
  ScopePicker,
  Screen,
  Skeleton,
  SplitView,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {useStatement} from '../../../services/api/finance';
import {QUERY_ROOTS} from '../../../services/api/queryKeys';
import {refetchQueryRoots} from '../../../services/queryClient';
import {useLayout} from '../../../theme';
import {FinanceHeader} from '../FinanceHeader';
import {RangePicker} from '../RangePicker';
import {StaleDataNotice} from '../StaleDataNotice';
import {useFinanceParams} from '../useFinanceParams';

const SKELETON = (
  <LoadingView>
    <Skeleton height={280} />
    <Skeleton height={480} />
  </LoadingView>
);

export function StatementView({segments}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {isDesktop} = useLayout();
  const {stores} = useMembership();
  const {range, storeId, rangePickerProps, storePickerProps} = useFinanceParams();
  const scope = {...range, storeId};
  // A tab stays mounted, and would otherwise be fetched again after every sale.
  const query = useStatement(scope, {enabled: useIsFocused()});

  const figures = (
    <>
      <RangePicker {...rangePickerProps} />
      {query.data ? (
        <>
          <StaleDataNotice query={query} />
          <ProfitCard key={`${range.from}:${range.to}`} statement={query.data} />
          <StatementLines statement={query.data} scope={scope} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </>
  );
  const hasTax = Number(query.data?.taxCollected ?? 0) !== 0;
  const details = query.data && (
    <>
      {storeId === undefined && <BalanceCards onOpen={segments.onChange} />}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="success" />}
          title="Reports"
          subtitle="Sales, stock, payroll and bills as spreadsheets"
          onPress={() => navigation.navigate('Reports', scope)}
        />
      </RowGroup>
      <Breakdown
        kind="payment_methods"
        scope={scope}
        footnote={hasTax && 'Payments include tax. Sales, income and profit don’t.'}
      />
      {hasTax && <Breakdown kind="tax_rates" scope={scope} />}
      {storeId === undefined && stores.length > 1 && <Breakdown kind="stores" scope={scope} />}
      <Breakdown kind="products" scope={scope} />
    </>
  );

  return (
    <Screen
      isNarrow={!isDesktop}
      header={
        <FinanceHeader
          eyebrow={<ScopePicker {...storePickerProps} />}
          segments={segments}
          reportParams={{...scope, type: 'statement'}}
        />
      }
      onRefresh={() => refetchQueryRoots(queryClient, [QUERY_ROOTS.finance])}>
      <SplitView start={figures} end={query.isPending ? <ListSkeleton /> : details} />
    </Screen>
  );
}
