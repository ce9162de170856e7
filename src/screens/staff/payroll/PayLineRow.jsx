import {describeArithmetic, LINE_TITLES} from './payslipText';
import {ActionSheet, SheetButton, TextButton} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {deletePayItem, usePayrollMutation} from '../../../services/api/payroll';
import {AmountRow} from '../../common/Amount';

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
