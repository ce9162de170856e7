import {useState} from 'react';

import {PAYSLIP_ISSUES} from './payrollLabels';
import {ActionSheet, Notice, showToast} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {finalizePayrollRun, usePayrollMutation} from '../../../services/api/payroll';

function IssueNotices({payslips}) {
  return Object.entries(PAYSLIP_ISSUES).map(([issue, {label}]) => {
    const names = payslips.filter(({issues}) => issues.includes(issue)).map(payslip => payslip.employeeName);
    return (
      names.length > 0 && <Notice key={issue} tone="warning" message={label} detail={names.join(', ')} />
    );
  });
}

/** Finalizes `run` at the total that it had when the sheet opened, which is the one that the user reviewed. */
export function FinalizeSheet({run, onRefresh, onClose}) {
  const {formatMoney} = useFormatters();
  const finalize = usePayrollMutation(finalizePayrollRun);
  const [expectedNet] = useState(run.net);

  async function finalizeRun() {
    await finalize.mutateAsync({runId: run.id, expectedNet}, {onError: () => onRefresh()});
    showToast('Payroll finalized');
  }

  return (
    <ActionSheet
      title={`Finalize ${formatMoney(expectedNet)}?`}
      message="The payslips are locked and your staff are notified. Any later correction is settled in the next run."
      confirmLabel="Finalize"
      variant="primary"
      onConfirm={finalizeRun}
      onClose={onClose}>
      <IssueNotices payslips={run.payslips} />
    </ActionSheet>
  );
}
