import Big from 'big.js';

import {toAmount, ZERO_AMOUNT} from './money';
import {parsePercent} from './numberInput';
import {formatCount} from './text';

/** @typedef {import('../services/api/schema').components['schemas']['TaxTerms']} TaxTerms */

/** @param {TaxTerms | null | undefined} taxRate */
export function calculateTax(amount, taxRate, currencyDigits) {
  if (!taxRate) {
    return ZERO_AMOUNT;
  }
  const divisor = taxRate.isIncluded ? new Big(taxRate.percent).plus(100) : 100;
  return toAmount(new Big(amount).times(taxRate.percent).div(divisor).round(currencyDigits, Big.roundHalfUp));
}

/** Return "VAT 20%". */
export function formatTaxRate({name, percent}) {
  return `${name} ${formatCount(Number(percent))}%`;
}

/** @returns {{value: string} | {error: string}} */
export function parseTaxPercent(input) {
  const {value} = parsePercent(input);
  return value !== undefined && new Big(value).round(3).eq(value)
    ? {value}
    : {error: 'Enter 0 to 100, with up to 3 decimals.'};
}
