import {formatMinutes} from '../../../utils/dates';

export const RUN_BADGES = {
  draft: {label: 'Draft', tone: 'warning'},
  final: {label: 'Final', tone: 'success', icon: 'lock-outline'},
};

export const PAYSLIP_ISSUES = {
  unreviewed_time: {
    label: 'Time to check',
    tone: 'danger',
    detail: 'Some clocked time isn’t counted until it has been confirmed or corrected.',
  },
  still_clocked_in: {
    label: 'Clocked in',
    tone: 'primary',
    detail: 'The time since the last clock-in is added at the clock-out.',
  },
  pending_leave: {label: 'Leave to decide', tone: 'warning', detail: 'Leave counts once it’s approved.'},
  no_pay_rate: {
    label: 'No pay set',
    tone: 'warning',
    detail: 'These hours earn nothing until a rate is set on their profile.',
  },
  negative_net: {label: 'Below zero', tone: 'warning', detail: 'The deductions are more than the pay.'},
};

export const TAX_NOTE = 'Income tax and contributions aren’t calculated.';

/** Return "8 h regular + 2 h overtime". */
export function describeHours({regularMinutes, overtimeMinutes}) {
  if (regularMinutes === 0) {
    return 'No clocked time';
  }
  return `${formatMinutes(regularMinutes)} regular${overtimeMinutes > 0 ? ` + ${formatMinutes(overtimeMinutes)} overtime` : ''}`;
}
