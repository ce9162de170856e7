import {sumAmounts} from './money';
import {calculateDiscount, calculateTotals, suggestCashAmounts} from './saleTotals';
import saleCases from '../../fixtures/sale-cases.json';

function calculateAmounts(lines, currencyDigits) {
  const {total, addedTaxes, includedTaxes} = calculateTotals(lines, currencyDigits);
  return {total, tax: sumAmounts([...addedTaxes, ...includedTaxes].map(tax => tax.amount))};
}

test.each(saleCases.totals)('$name', ({currencyDigits, lines, total, tax = '0.00'}) => {
  const calculatedLines = lines.map(line => {
    const rule = line.discountPercent
      ? {kind: 'percent', value: line.discountPercent}
      : {kind: 'amount', value: line.discount};
    const discountedLine = {...line, discount: calculateDiscount(line, rule, currencyDigits)};
    return {...discountedLine, ...calculateAmounts([discountedLine], currencyDigits)};
  });

  expect(calculatedLines).toEqual(lines.map(line => ({tax: '0.00', ...line})));
  expect(calculateAmounts(calculatedLines, currencyDigits)).toEqual({total, tax});
});

test('a discount never exceeds its line', () => {
  expect(calculateDiscount({qty: 1, unitPrice: '4.00'}, {kind: 'amount', value: '6.00'}, 2)).toBe('4.00');
});

test.each([
  ['0.00', []],
  ['0.40', ['1.00', '5.00', '10.00']],
  ['4.50', ['5.00', '10.00', '20.00']],
  ['11.20', ['15.00', '20.00', '50.00']],
  ['20.00', ['50.00', '100.00', '200.00']],
  ['20.69', ['25.00', '30.00', '50.00']],
  ['99.99', ['100.00', '200.00']],
  ['104.00', ['110.00', '150.00', '200.00']],
  ['1280.00', ['1300.00', '1500.00', '2000.00']],
])('the quick cash amounts for %s are %j', (total, expected) => {
  expect(suggestCashAmounts(total)).toEqual(expected);
});
