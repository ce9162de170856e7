import {useIsFocused} from '@react-navigation/native';

import {Card, Columns, ErrorNotice, Figure, Skeleton, Text, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useBalances} from '../../../services/api/finance';
import {formatPlural} from '../../../utils/text';

function BalanceCard({label, total, detail, isUrgent, onPress}) {
  const {formatMoney} = useFormatters();
  return (
    <Touchable aria-label={`${label}: ${formatMoney(total)}, ${detail}`} onPress={onPress}>
      <Card>
        <Text variant="caption">{label}</Text>
        <Figure variant="heading">{formatMoney(total)}</Figure>
        <Text variant="caption" color={isUrgent ? 'danger' : undefined}>
          {detail}
        </Text>
      </Card>
    </Touchable>
  );
}

/** What the company is owed and owes today. `onOpen` gets the name of the view with the details. */
export function BalanceCards({onOpen}) {
  const {data, error, refetch} = useBalances({enabled: useIsFocused()});
  if (data === undefined) {
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton height={92} />;
  }
  const {receivables, owedRefunds, netReceivable, payables} = data;
  const overdueCount = payables.count - payables.ageing.find(({bracket}) => bracket === 'current').count;
  return (
    <Columns>
      <BalanceCard
        label="Owed to you now"
        total={netReceivable}
        detail={
          owedRefunds.count > 0
            ? `${formatPlural(receivables.count, 'order')}, ${formatPlural(owedRefunds.count, 'refund')}`
            : formatPlural(receivables.count, 'online order')
        }
        onPress={() => onOpen('receivables')}
      />
      <BalanceCard
        label="You owe now"
        total={payables.total}
        detail={
          overdueCount > 0
            ? `${formatPlural(overdueCount, 'bill')} overdue`
            : formatPlural(payables.count, 'open bill')
        }
        isUrgent={overdueCount > 0}
        onPress={() => onOpen('payables')}
      />
    </Columns>
  );
}
