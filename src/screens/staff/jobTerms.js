import {addDays, formatLocalDate} from '../../utils/dates';
import {formatAmountInput, parseAmount, parsePositiveAmount, parseQty} from '../../utils/numberInput';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const A_SUNDAY = '2023-01-01';
// Multipliers and hours are read like amounts with two decimal places.
const FACTOR_DIGITS = 2;

export function formatWeekday(isoWeekday, format = 'shortWeekday') {
  return formatLocalDate(addDays(A_SUNDAY, isoWeekday), format);
}

/** Return "Mon – Fri" for a run of three or more of the sorted `weekdays`, and otherwise list them. */
export function describeWeekdays(weekdays) {
  const names = weekdays.map(weekday => formatWeekday(weekday));
  const isRun = weekdays.length >= 3 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRun ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

export function describePay({hourlyRate, monthlySalary}, formatMoney) {
  if (monthlySalary !== null) {
    return `${formatMoney(monthlySalary)} a month`;
  }
  return hourlyRate === null ? 'No pay' : `${formatMoney(hourlyRate)} an hour`;
}

/** Return the values of PayFields for `payRate`, or the defaults if it is undefined. */
export function buildPayValues(payRate, currencyDigits) {
  const formatAmount = amount => (amount ? formatAmountInput(amount, currencyDigits) : '');
  return {
    payKind: payRate?.monthlySalary ? 'monthly' : 'hourly',
    hourlyRate: formatAmount(payRate?.hourlyRate),
    monthlySalary: formatAmount(payRate?.monthlySalary),
    overtimeMultiplier: String(Number(payRate?.overtimeMultiplier ?? 1.5)),
    paidLeaveHoursPerDay: String(Number(payRate?.paidLeaveHoursPerDay ?? 8)),
  };
}

export function validateFactor(text) {
  return parseAmount(text, FACTOR_DIGITS).error && 'Enter a number such as 1.5.';
}

/** Convert the validated values of PayFields to the API's pay terms. An amount that is 0, empty or hidden is null. */
export function buildPayTerms(values, currencyDigits) {
  const readAmount = text => parsePositiveAmount(text, currencyDigits).value ?? null;
  const isSalaried = values.payKind === 'monthly';
  return {
    hourlyRate: readAmount(values.hourlyRate),
    monthlySalary: isSalaried ? readAmount(values.monthlySalary) : null,
    overtimeMultiplier: parseAmount(values.overtimeMultiplier, FACTOR_DIGITS).value,
    paidLeaveHoursPerDay: isSalaried
      ? undefined
      : parseAmount(values.paidLeaveHoursPerDay, FACTOR_DIGITS).value,
  };
}

/** Convert the validated values of WorkingTimeFields to the API's fields. */
export function buildWorkingTime({workWeekdays, annualLeaveDays}) {
  return {workWeekdays, annualLeaveDays: parseQty(annualLeaveDays || '0', {min: 0}).value};
}
