import Big from 'big.js';

/** Amounts are decimal strings with two places, as in the API: "12.50". */
export const ZERO_AMOUNT = '0.00';

const formatters = new Map();

export function toAmount(value) {
  return new Big(value).toFixed(2);
}

export function sumAmounts(amounts) {
  return toAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtractAmounts(minuend, subtrahend) {
  return toAmount(new Big(minuend).minus(subtrahend));
}

export function negateAmount(amount) {
  return subtractAmounts(ZERO_AMOUNT, amount);
}

export function multiplyAmount(amount, qty) {
  return toAmount(new Big(amount).times(qty));
}

export function compareAmounts(first, second) {
  return new Big(first).cmp(second);
}

export function isPositive(amount) {
  return new Big(amount).gt(0);
}

/** Return `percent` percent of `amount`, rounded half up to `currencyDigits` places. */
export function takePercent(amount, percent, currencyDigits) {
  return toAmount(new Big(amount).times(percent).div(100).round(currencyDigits, Big.roundHalfUp));
}

/** Return `part` as a whole percentage of `whole`, or null if `whole` is not positive. */
export function calculatePercent(part, whole) {
  // `toNumber` would keep the sign of a negative zero.
  return isPositive(whole) ? Number(new Big(part).times(100).div(whole).round().toFixed()) : null;
}

function getFormatter(currency, fractionDigits) {
  const key = `${currency}:${fractionDigits}`;
  if (!formatters.has(key)) {
    const digits = {minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits};
    formatters.set(key, new Intl.NumberFormat(undefined, {style: 'currency', currency, ...digits}));
  }
  return formatters.get(key);
}

/** Format `amount` in the device's locale. Any stored amount (14 digits) survives `Number` exactly. */
export function formatMoney(amount, {currency, currencyDigits}) {
  return getFormatter(currency, currencyDigits).format(Number(amount)).replace('-', '−');
}

/** Like `formatMoney`, but a whole amount has no decimals: "$20". */
export function formatShortMoney(amount, {currency, currencyDigits}) {
  return formatMoney(amount, {
    currency,
    currencyDigits: Number.isInteger(Number(amount)) ? 0 : currencyDigits,
  });
}

export function getCurrencySymbol({currency}) {
  const zeroDigit = (0).toLocaleString();
  return getFormatter(currency, 0).format(0).replace(zeroDigit, '').trim();
}
