import {describeHours, TAX_NOTE} from './payrollLabels';
import {formatMinutes, formatPeriod} from '../../../utils/dates';
import {formatCount} from '../../../utils/text';
import {formatDays} from '../leave/leaveLabels';

export const LINE_TITLES = {
  salary: 'Salary',
  regular: 'Regular hours',
  overtime: 'Overtime',
  paid_leave: 'Paid leave',
  unpaid_leave: 'Unpaid leave',
  adjustment: 'Adjustment',
  bonus: 'Bonus',
  deduction: 'Deduction',
};

export function describeArithmetic(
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

/** Return `payslip` as plain text, for the share sheet. */
export function formatPayslipText(payslip, companyName, formatMoney) {
  const formatLine = line =>
    `${LINE_TITLES[line.kind]} (${describeArithmetic(line, formatMoney)}): ${formatMoney(line.amount)}`;
  return [
    companyName,
    `Payslip of ${payslip.employeeName}, ${formatPeriod(payslip.periodStart, payslip.periodEnd)}`,
    describeHours(payslip),
    '',
    ...payslip.lines.map(formatLine),
    `Net pay: ${formatMoney(payslip.net)}`,
    '',
    TAX_NOTE,
  ].join('\n');
}
