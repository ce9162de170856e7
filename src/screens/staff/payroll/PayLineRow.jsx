import {ActionSheet, SheetButton, TextButton} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {deletePayItem, usePayrollMutation} from '../../../services/api/payroll';
import {formatMinutes, formatPeriod} from '../../../utils/dates';
import {formatCount} from '../../../utils/text';
import {AmountRow} from '../../common/Amount';
import {formatDays} from '../leave/leaveLabels';

const LINE_TITLES = {
  salary: 'Salary',
  regular: 'Regular hours',
  overtime: 'Overtime',
  paid_leave: 'Paid leave',
  unpaid_leave: 'Unpaid leave',
  adjustment: 'Adjustment',
  bonus: 'Bonus',
  deduction: 'Deduction',
};

function describeArithmetic(
  {kind, label, periodStart, periodEnd, quantity, rate, multiplier, divisor},
  formatMoney,
) {
  switch (kind) {
    case 'salary':
    case 'unpaid_leave':
      return `${formatCount(Number(quantity))} of ${divisor} working days × ${formatMoney(rate)}`;
    case 'regular':
      return `${formatMinutes(Number(quantity))} × ${formatMoney(rate)}`;
    case 'overtime':
      return `${formatMinutes(Number(quantity))} × ${formatMoney(rate)} × ${formatCount(Number(multiplier))}`;
    case 'paid_leave':
      return `${formatDays(quantity)} × ${formatCount(Number(multiplier))} h × ${formatMoney(rate)}`;
    case 'adjustment':
      return `A late change to ${formatPeriod(periodStart, periodEnd)}`;
    default:
      return label;
  }
}

export function PayLineRow({line}) {
  const {formatMoney} = useFormatters();
  const removeItem = usePayrollMutation(deletePayItem);
  const renderRemovalSheet = closeSheet => (
    <ActionSheet
      title={`Remove this ${line.kind}?`}
      message="The net pay is calculated again without it."
      confirmLabel={`Remove ${line.kind}`}
      onConfirm={() => removeItem.mutateAsync(line)}
      onClose={closeSheet}
    />
  );
  const removeButton = line.itemId && (
    <SheetButton
      component={TextButton}
      label="Remove"
      color="danger"
      aria-label={`Remove ${line.label ?? line.kind}`}
      renderSheet={renderRemovalSheet}
    />
  );
  return (
    <AmountRow
      title={LINE_TITLES[line.kind]}
      amount={line.amount}
      subtitle={describeArithmetic(line, formatMoney)}
      trailing={removeButton}
    />
  );
}
