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

const BANKNOTE_FACTORS = [1, 5, 10, 20];
const QUICK_CASH_COUNT = 2;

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

/** @param {{qty: number, unitPrice: string, discount: string}[]} lines */
export function calculateTotals(lines) {
  const subtotal = sumAmounts(lines.map(line => multiplyAmount(line.unitPrice, line.qty)));
  const discount = sumAmounts(lines.map(line => line.discount));
  return {subtotal, discount, total: subtractAmounts(subtotal, discount)};
}

/** Return the round amounts above `total` that a customer is likely to hand over: 19.00 → 20, 50. */
export function suggestCashAmounts(total) {
  const magnitude = new Big(10).pow(Math.max(new Big(total).e, 0));
  const amounts = BANKNOTE_FACTORS.map(factor => {
    const banknote = magnitude.times(factor);
    return toAmount(new Big(total).div(banknote).round(0, Big.roundUp).times(banknote));
  });
  return [...new Set(amounts)].filter(amount => compareAmounts(amount, total) > 0).slice(0, QUICK_CASH_COUNT);
}
