import {formatDateRange} from '../../../utils/dates';
import {formatMoney, negateAmount, subtractAmounts} from '../../../utils/money';
import {PAYMENT_LABELS} from '../../../utils/receipt';
import {formatCount} from '../../../utils/text';

export function getCashierLabel({cashierName}) {
  return cashierName ?? 'Online shop';
}

export function calculateCashierTotal({sales, refunds}) {
  return subtractAmounts(sales, refunds);
}

/** Return `{label, amount}` of the figures that explain the day's total. */
export function listSummaryAmounts({sales, refunds, refundCount, discounts, voids, voidCount}) {
  return [
    {label: 'Sales', amount: sales},
    {label: `Refunds (${formatCount(refundCount)})`, amount: negateAmount(refunds)},
    {label: 'Discounts given', amount: discounts},
    {label: `Voided, not counted (${formatCount(voidCount)})`, amount: voids},
  ];
}

/**
 * Return the `summary` of `store` on `date` in the shape of a receipt, for sharing and printing.
 * @returns {import('../../../utils/receipt').Receipt}
 */
export function buildSummaryReceipt(summary, {company, store, date}) {
  const sections = [
    [
      {label: 'Money taken', amount: summary.total, emphasis: 'total'},
      ...(Number(summary.tax) === 0 ? [] : [{label: 'Includes tax', amount: summary.tax}]),
    ],
    listSummaryAmounts(summary),
    summary.payments.map(({method, amount}) => ({label: PAYMENT_LABELS[method], amount})),
    summary.cashiers.map(totals => ({label: getCashierLabel(totals), amount: calculateCashierTotal(totals)})),
  ];
  const formatRow = ({amount, ...row}) => ({...row, value: formatMoney(amount, company)});
  return {
    title: company.name,
    headerLines: ['Day summary', `${store.name} · ${formatDateRange(date, date)}`],
    sections: sections.filter(rows => rows.length > 0).map(rows => rows.map(formatRow)),
  };
}
