import {PAYABLE_KINDS} from './payableLabels';
import {IconTile, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatLocalDate, formatShortDateRange} from '../../../utils/dates';
import {isPositive} from '../../../utils/money';
import {joinParts} from '../../../utils/text';
import {Amount} from '../../common/Amount';
import {AmountRow} from '../AmountRow';

function KindTile({kind}) {
  return <IconTile icon={PAYABLE_KINDS[kind].icon} tone={PAYABLE_KINDS[kind].tone} />;
}

/** What is left to pay of an open bill, or the amount of a paid one. */
function PayableAmount({payable: {status, dueDate, amount, outstanding}, today}) {
  return status === 'open' ? (
    <Amount value={outstanding} color={dueDate < today ? 'danger' : undefined} />
  ) : (
    <Amount value={amount} />
  );
}

export function PayableRow({payable, today, onPress}) {
  const {supplier, kind, status, dueDate, paidAmount} = payable;
  return (
    <AmountRow
      leading={<KindTile kind={kind} />}
      title={supplier}
      subtitle={joinParts([
        `Due ${formatShortDateRange(dueDate, dueDate, today)}`,
        status === 'open' && isPositive(paidAmount) && 'part paid',
      ])}
      amount={<PayableAmount payable={payable} today={today} />}
      onPress={onPress}
    />
  );
}

export function usePayableColumns(status, today) {
  const {formatMoney} = useFormatters();
  const renderSupplier = ({kind, supplier}) => (
    <>
      <KindTile kind={kind} />
      <Text variant="strong" numberOfLines={2}>
        {supplier}
      </Text>
    </>
  );
  return [
    {title: 'Supplier', flex: 1.9, renderCell: renderSupplier},
    {title: 'Due', renderCell: ({dueDate}) => formatLocalDate(dueDate)},
    status === 'open' && {
      title: 'Billed',
      flex: 1.1,
      isNumeric: true,
      renderCell: ({amount}) => formatMoney(amount),
    },
    {
      title: status === 'open' ? 'Left to pay' : 'Amount',
      flex: 1.1,
      isNumeric: true,
      renderCell: payable => <PayableAmount payable={payable} today={today} />,
    },
  ].filter(Boolean);
}
