import Big from 'big.js';

import {toAmount} from './money';
import {formatCount} from './text';

export const MAX_QTY = 1_000_000;
const MAX_AMOUNT = '999999999999.99';

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_NUMBER = /^([\s\S]*?)(?:([.,])(\d*))?$/;
// Anywhere else these may stand for the decimal mark: "12€50" and "12 50" must not become 1250.
const OUTER_CURRENCY_SYMBOL = /^[$£¥\u20A0-\u20BF]\s*|\s*[$£¥\u20A0-\u20BF]$/;
const GROUPING_SPACE = /[\s'’\u066C](?=\d{3}(?!\d))/g;

/** Convert the digits and separators of Arabic and full-width keypads, and drop outer spaces. */
function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .trim();
}

/** Return `text` as "1234.5", or null if it is not a number. Either "." or "," may be the decimal mark. */
function readDecimal(text) {
  const [, integer, decimalMark, fraction] = DECIMAL_NUMBER.exec(text);
  const isGrouped = GROUPED_INTEGER.test(integer) && !integer.includes(decimalMark);
  if (!(isGrouped || /^\d*$/.test(integer)) || !/\d/.test(text)) {
    return null;
  }
  return `${integer.replace(/\D/g, '') || 0}.${fraction || 0}`;
}

/**
 * Read an amount as people type it: "12.50", "12,50", "1,234.50", "1.234,50", "$12".
 * @returns {{value: string} | {error: string}}
 */
export function parseAmount(input, currencyDigits) {
  let text = normalizeDigits(input).replace(OUTER_CURRENCY_SYMBOL, '').replace(GROUPING_SPACE, '');
  if (GROUPED_INTEGER.test(text)) {
    const digits = text.replace(/\D/g, '');
    // In "1,234" the one mark may separate thousands or three decimals.
    if (currencyDigits > 0 && text.length - digits.length === 1) {
      return {error: `Write ${digits} without a separator, or use at most ${currencyDigits} decimal places.`};
    }
    text = digits;
  }
  const decimal = readDecimal(text);
  if (decimal === null) {
    return {error: `Enter an amount such as ${currencyDigits > 0 ? '12.50' : '1200'}.`};
  }
  const amount = new Big(decimal);
  if (!amount.round(currencyDigits).eq(amount)) {
    return {
      error: currencyDigits > 0 ? `Use at most ${currencyDigits} decimal places.` : 'Enter a whole amount.',
    };
  }
  return amount.gt(MAX_AMOUNT) ? {error: 'That amount is too large.'} : {value: toAmount(amount)};
}

export function parsePositiveAmount(input, currencyDigits) {
  const result = parseAmount(input, currencyDigits);
  return Number(result.value) === 0 ? {error: 'Enter an amount above 0.'} : result;
}

/** @returns {{value: string} | {error: string}} */
export function parsePercent(input) {
  const decimal = readDecimal(normalizeDigits(input).replace(/\s*%$/, ''));
  if (decimal === null || new Big(decimal).gt(100)) {
    return {error: 'Enter a percentage from 0 to 100.'};
  }
  return {value: new Big(decimal).toFixed()};
}

/** @returns {{value: number} | {error: string}} */
export function parseQty(input, {min = 1} = {}) {
  const text = normalizeDigits(input);
  if (!/^-?\d+$/.test(text)) {
    return {error: 'Enter a whole number, without separators.'};
  }
  const qty = Number(text);
  if (qty < min) {
    return {error: `Enter ${min} or more.`};
  }
  return qty > MAX_QTY ? {error: `Enter ${formatCount(MAX_QTY)} or less.`} : {value: qty};
}

/** Return `amount` as the initial text of an amount field, with the decimal mark of the device's keypad. */
export function formatAmountInput(amount, currencyDigits) {
  const decimalMark = formatCount(0.5).includes(',') ? ',' : '.';
  return new Big(amount).toFixed(currencyDigits).replace('.', decimalMark);
}
