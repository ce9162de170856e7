import {buildReceipt, formatReceiptText, summarizeLines} from './receipt';

const COMPANY = {
  name: 'Corner Tea',
  currency: 'USD',
  currencyDigits: 2,
  utcOffsets: [{since: '2027-03-14T07:00:00Z', minutes: -240}],
};
const LATTE_LINE = {name: 'Matcha Latte', qty: 2, unitPrice: '5.50', discount: '0.00'};
const SCONE_LINE = {name: 'Scone', qty: 1, unitPrice: '2.30', discount: '0.12'};
const SALE = {
  receiptCode: '7F3A-91KD',
  storeName: 'Harbor',
  status: 'completed',
  at: '2027-04-01T00:30:00Z',
  total: '13.18',
  lines: [LATTE_LINE, SCONE_LINE],
  payments: [{method: 'cash', amount: '13.18', tendered: '20.00'}],
};

function formatSale(fields) {
  return formatReceiptText(buildReceipt({...SALE, ...fields}, COMPANY));
}

test('the text lists the lines, the discount, the total and the change', () => {
  expect(formatSale().split('\n')).toEqual([
    'Corner Tea',
    expect.stringMatching(/^Harbor · Mar 31, 2027, 8:30\sPM$/),
    'Receipt 7F3A-91KD',
    '',
    '2 × Matcha Latte: $11.00',
    '1 × Scone: $2.30',
    'Discount: −$0.12',
    '',
    'Total: $13.18',
    'Cash: $20.00',
    'Change: $6.82',
  ]);
});

test('a card payment has no change row', () => {
  const payments = [{method: 'card', amount: '13.18', tendered: null}];

  expect(formatSale({payments})).toMatch(/Total: \$13\.18\nCard: \$13\.18$/);
});

test('a voided sale is marked', () => {
  expect(formatSale({status: 'voided'})).toContain('Receipt 7F3A-91KD · VOIDED');
});

test.each([
  ['Scone', [SCONE_LINE]],
  ['2 × Matcha Latte', [LATTE_LINE]],
  ['Matcha Latte +1\u00A0more', [LATTE_LINE, SCONE_LINE]],
])('summarizeLines returns %j', (expected, lines) => {
  expect(summarizeLines(lines)).toBe(expected);
});
