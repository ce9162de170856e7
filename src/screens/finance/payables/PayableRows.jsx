import {PAYABLE_KINDS} from './payableLabels';
import {IconTile, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatLocalDate, formatShortDateRange} from '../../../utils/dates';
import {isPositive} from '../../../utils/money';
import {joinParts} from '../../../utils/text';
import {Amount, AmountRow} from '../../common/Amount';

function KindTile({kind}) {
  return <IconTile icon={PAYABLE_KINDS[kind].icon} tone={PAYABLE_KINDS[kind].tone} />;
}

/** Return what is left to pay of an open bill, or the amount of a paid one. */
function selectAmount({status, dueDate, amount, outstanding}, today) {
  return status === 'open'
    ? {value: outstanding, color: dueDate < today ? 'danger' : undefined}
    : {value: amount};
}

export function PayableRow({payable, today, onPress}) {
  const {supplier, kind, status, dueDate, paidAmount} = payable;
  const {value, color} = selectAmount(payable, today);
  return (
    <AmountRow
      leading={<KindTile kind={kind} />}
      title={supplier}
      subtitle={joinParts([
        `Due ${formatShortDateRange(dueDate, dueDate, today)}`,
        status === 'open' && isPositive(paidAmount) && 'part paid',
      ])}
      amount={value}
      amountColor={color}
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
      isOptional: true,
      flex: 1.1,
      isNumeric: true,
      renderCell: ({amount}) => formatMoney(amount),
    },
    {
      title: status === 'open' ? 'Left to pay' : 'Amount',
      flex: 1.4,
      isNumeric: true,
      renderCell: payable => <Amount {...selectAmount(payable, today)} />,
    },
  ].filter(Boolean);
}
