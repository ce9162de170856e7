import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {selectPayableBadge} from './payableLabels';
import {PayableRow, usePayableColumns} from './PayableRows';
import {PayableSheet} from './PayableSheet';
import {
  Button,
  CardList,
  ChipGroup,
  EmptyView,
  IconButton,
  QueryFallback,
  SummaryBesideList,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useBalances, usePayables} from '../../../services/api/finance';
import {useLayout} from '../../../theme';
import {AgeingCard} from '../AgeingCard';
import {FinanceHeader} from '../FinanceHeader';

const STATUS_OPTIONS = [
  {value: 'open', label: 'Open'},
  {value: 'paid', label: 'Paid'},
];

export function PayablesView({segments}) {
  const navigation = useNavigation();
  const {isDesktop} = useLayout();
  const today = useToday();
  const [status, setStatus] = useState('open');
  const [isAdding, setIsAdding] = useState(false);
  const balancesQuery = useBalances({enabled: useIsFocused()});
  const query = usePayables(status);
  const columns = usePayableColumns(status, today);
  const addProps = {label: 'Add bill', icon: 'plus', onPress: () => setIsAdding(true)};

  const header = (
    <FinanceHeader segments={segments} reportParams={{type: 'receivable_payable', from: today, to: today}}>
      {!isDesktop && <IconButton {...addProps} />}
    </FinanceHeader>
  );
  const summary = !query.isLoadingError && (
    <>
      <AgeingCard
        title="You owe"
        query={balancesQuery}
        name="payables"
        describeBracket={bracket =>
          bracket === 'current' ? 'Not overdue' : `${bracket.replace('over', 'Over')} days overdue`
        }
      />
      {isDesktop && query.data?.length !== 0 && <Button {...addProps} />}
    </>
  );
  const emptyView = (
    <EmptyView
      icon="file-document-check-outline"
      sideIcons={['truck-outline', 'cash']}
      title={status === 'open' ? 'No bills to pay' : 'No paid bills yet'}
      message="Add what you owe, and see what’s due when.">
      <Button {...addProps} label="Add a bill" />
    </EmptyView>
  );
  const renderList = inlineSummary => (
    <>
      <CardList
        header={
          <>
            {inlineSummary}
            <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        items={query.data ?? []}
        columns={columns}
        renderRow={(payable, onPress) => <PayableRow payable={payable} today={today} onPress={onPress} />}
        getSectionTitle={payable => selectPayableBadge(payable, today).label}
        onPressItem={payable => navigation.navigate('Payable', {payableId: payable.id})}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={() => Promise.all([query.refetch(), balancesQuery.refetch()])}
        pagedQuery={query}
      />
      {isAdding && <PayableSheet onClose={() => setIsAdding(false)} />}
    </>
  );
  return <SummaryBesideList header={header} summary={summary} renderList={renderList} listFlex={2} />;
}
