import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {PAYABLE_KINDS, selectPayableBadge} from './payableLabels';
import {PayableSheet} from './PayableSheet';
import {
  Button,
  CardList,
  ChipGroup,
  EmptyView,
  IconButton,
  IconTile,
  ListRow,
  QueryFallback,
  SummaryBesideList,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useBalances, usePayables} from '../../../services/api/finance';
import {useLayout} from '../../../theme';
import {formatShortDateRange} from '../../../utils/dates';
import {isPositive} from '../../../utils/money';
import {joinParts} from '../../../utils/text';
import {Amount} from '../../common/Amount';
import {AgeingCard} from '../AgeingCard';
import {FinanceHeader} from '../FinanceHeader';

const STATUS_OPTIONS = [
  {value: 'open', label: 'Open'},
  {value: 'paid', label: 'Paid'},
];

function PayableRow({
  payable: {supplier, kind, status, dueDate, amount, paidAmount, outstanding},
  today,
  onPress,
}) {
  const isOpen = status === 'open';
  return (
    <ListRow
      leading={<IconTile icon={PAYABLE_KINDS[kind].icon} tone={PAYABLE_KINDS[kind].tone} />}
      title={supplier}
      subtitle={joinParts([
        `Due ${formatShortDateRange(dueDate, dueDate, today)}`,
        isOpen && isPositive(paidAmount) && 'part paid',
      ])}
      trailing={
        <Amount
          value={isOpen ? outstanding : amount}
          color={isOpen && dueDate < today ? 'danger' : undefined}
        />
      }
      onPress={onPress}
    />
  );
}

export function PayablesView({segments}) {
  const navigation = useNavigation();
  const {isDesktop} = useLayout();
  const today = useToday();
  const [status, setStatus] = useState('open');
  const [isAdding, setIsAdding] = useState(false);
  const balancesQuery = useBalances({enabled: useIsFocused()});
  const query = usePayables(status);
  const addProps = {label: 'Add bill', icon: 'plus', onPress: () => setIsAdding(true)};

  const header = (
    <FinanceHeader segments={segments} reportParams={{type: 'receivable_payable', from: today, to: today}}>
      {isDesktop ? <Button isSmall {...addProps} /> : <IconButton {...addProps} />}
    </FinanceHeader>
  );
  const summary = balancesQuery.data && (
    <AgeingCard
      title="You owe"
      balance={balancesQuery.data.payables}
      describeBracket={bracket =>
        bracket === 'current' ? 'Not overdue' : `${bracket.replace('over', 'Over')} days overdue`
      }
    />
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
  return <SummaryBesideList header={header} summary={summary} renderList={renderList} />;
}
