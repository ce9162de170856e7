import Big from 'big.js';

import {
  compareAmounts,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
  takePercent,
  toAmount,
  ZERO_AMOUNT,
} from './money';
import {calculateTax, formatTaxRate} from './tax';

// Banknotes as multiples of the total's power of ten. Those below that power count only from `MIN_BANKNOTE`.
const BANKNOTE_FACTORS = [0.1, 0.5, 1, 5, 10, 20];
const MIN_BANKNOTE = 5;
const QUICK_CASH_COUNT = 3;

/**
 * Return the amount that `discount` takes off a line, never more than the line itself.
 * @param {{kind: 'amount' | 'percent', value: string} | null} discount
 */
export function calculateDiscount({qty, unitPrice}, discount, currencyDigits) {
  if (discount === null) {
    return ZERO_AMOUNT;
  }
  const subtotal = multiplyAmount(unitPrice, qty);
  const amount =
    discount.kind === 'percent' ? takePercent(subtotal, discount.value, currencyDigits) : discount.value;
  return compareAmounts(amount, subtotal) > 0 ? subtotal : amount;
}

/** Return the line's price after its discount, without any added tax. */
export function calculateLineAmount({qty, unitPrice, discount}) {
  return subtractAmounts(multiplyAmount(unitPrice, qty), discount);
}

/** Return `{taxRate, label, amount}` for each rate of `lines`. Tax is rounded once for each line. */
function sumTaxesByRate(lines, currencyDigits) {
  const taxes = new Map();
  for (const line of lines.filter(({taxRate}) => taxRate)) {
    const {taxRate} = line;
    const label = `${taxRate.isIncluded ? 'Includes ' : ''}${formatTaxRate(taxRate)}`;
    const key = `${taxRate.isIncluded}:${label}`;
    const tax = calculateTax(calculateLineAmount(line), taxRate, currencyDigits);
    taxes.set(key, {taxRate, label, amount: sumAmounts([taxes.get(key)?.amount ?? ZERO_AMOUNT, tax])});
  }
  return [...taxes.values()];
}

/** @param {{qty: number, unitPrice: string, discount: string, taxRate?: object | null}[]} lines */
export function calculateTotals(lines, currencyDigits) {
  const subtotal = sumAmounts(lines.map(line => multiplyAmount(line.unitPrice, line.qty)));
  const discount = sumAmounts(lines.map(line => line.discount));
  const taxes = sumTaxesByRate(lines, currencyDigits);
  const addedTaxes = taxes.filter(tax => !tax.taxRate.isIncluded);
  const includedTaxes = taxes.filter(tax => tax.taxRate.isIncluded);
  const total = sumAmounts([subtractAmounts(subtotal, discount), ...addedTaxes.map(tax => tax.amount)]);
  return {subtotal, discount, addedTaxes, includedTaxes, total};
}

/** Return the round amounts above `total` that a customer is likely to hand over: 20.69 → 25, 30, 50. */
export function suggestCashAmounts(total) {
  const magnitude = new Big(10).pow(Math.max(new Big(total).e, 0));
  const amounts = BANKNOTE_FACTORS.map(factor => magnitude.times(factor))
    .filter(banknote => banknote.gte(magnitude) || banknote.gte(MIN_BANKNOTE))
    .map(banknote => toAmount(new Big(total).div(banknote).round(0, Big.roundUp).times(banknote)));
  return [...new Set(amounts)].filter(amount => compareAmounts(amount, total) > 0).slice(0, QUICK_CASH_COUNT);
}
