import {calculatePercent, formatMoney, formatShortMoney, getCurrencySymbol, multiplyAmount} from './money';

const USD = {currency: 'USD', currencyDigits: 2};
const JPY = {currency: 'JPY', currencyDigits: 0};

test.each([
  ['0.00', USD, '$0.00'],
  ['1234.50', USD, '$1,234.50'],
  ['-0.12', USD, '−$0.12'],
  ['999999999999.99', USD, '$999,999,999,999.99'],
  ['300.00', JPY, '¥300'],
])('formatMoney shows %s in %j as %s', (amount, company, expected) => {
  expect(formatMoney(amount, company)).toBe(expected);
});

test.each([
  ['20.00', '$20'],
  ['20.50', '$20.50'],
])('formatShortMoney shows %s as %s', (amount, expected) => {
  expect(formatShortMoney(amount, USD)).toBe(expected);
});

test.each([
  ['EUR', '€'],
  ['CHF', 'CHF'],
])('the symbol of %s is %s', (currency, expected) => {
  expect(getCurrencySymbol({currency})).toBe(expected);
});

test('a negative quantity of a free product is worth an unsigned zero', () => {
  expect(multiplyAmount('0.00', -3)).toBe('0.00');
});

test.each([
  ['8.00', '14.00', 57],
  ['-5.00', '10.00', -50],
  ['-0.01', '100.00', 0],
  ['5.00', '0.00', null],
])('calculatePercent of %s in %s is %p', (part, whole, expected) => {
  expect(calculatePercent(part, whole)).toBe(expected);
});
