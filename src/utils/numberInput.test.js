import {formatAmountInput, parseAmount, parsePercent, parseQty} from './numberInput';

describe('parseAmount', () => {
  test.each([
    ['12.50', '12.50'],
    ['12,50', '12.50'],
    ['12,5', '12.50'],
    ['12', '12.00'],
    ['12.', '12.00'],
    ['.5', '0.50'],
    ['0', '0.00'],
    ['007', '7.00'],
    [' 12.50\n', '12.50'],
    ['$12', '12.00'],
    ['$ 120', '120.00'],
    ['12,50 €', '12.50'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234,50', '1234.50'],
    ['1\u202F234\u202F567,50', '1234567.50'],
    ['1’234.50', '1234.50'],
    ['1,234,567', '1234567.00'],
    ['1,23,456.00', '123456.00'],
    ['１２．５', '12.50'],
    ['١٢٫٥', '12.50'],
    ['999999999999.99', '999999999999.99'],
  ])('reads %j as %s', (input, value) => {
    expect(parseAmount(input, 2)).toEqual({value});
  });

  test.each(['', ' ', '.', 'abc', '-5', '1e3', '1.2.3', '12,50.3', '12 50', "12'5", '12€50', '50¢', '1\n2'])(
    'refuses %j',
    input => {
      expect(parseAmount(input, 2)).toEqual({error: 'Enter an amount such as 12.50.'});
    },
  );

  test.each([
    ['0.125', 2, 'Use at most 2 decimal places.'],
    ['1,234', 2, 'Write 1234 without a separator, or use at most 2 decimal places.'],
    ['12.5', 0, 'Enter a whole amount.'],
    ['1000000000000', 2, 'That amount is too large.'],
  ])('explains why it refuses %j with %i currency digits', (input, currencyDigits, error) => {
    expect(parseAmount(input, currencyDigits)).toEqual({error});
  });

  test('reads one separator as grouping in a currency without decimals', () => {
    expect(parseAmount('1,200', 0)).toEqual({value: '1200.00'});
  });
});

describe('parsePercent', () => {
  test.each([
    ['0', '0'],
    ['12,5', '12.5'],
    ['10%', '10'],
    ['10 %', '10'],
    ['100', '100'],
  ])('reads %j as %s', (input, value) => {
    expect(parsePercent(input)).toEqual({value});
  });

  test.each(['', '-1', '100.01', '1 5', 'half'])('refuses %j', input => {
    expect(parsePercent(input)).toEqual({error: 'Enter a percentage from 0 to 100.'});
  });
});

describe('parseQty', () => {
  test.each([
    [' 12 ', 12],
    ['۱۲', 12],
    ['1000000', 1_000_000],
  ])('reads %j as %i', (input, value) => {
    expect(parseQty(input)).toEqual({value});
  });

  test.each(['', '1.5', '1,000', '1 2', '$5'])('refuses %j', input => {
    expect(parseQty(input)).toEqual({error: 'Enter a whole number, without separators.'});
  });

  test.each([
    ['0', 'Enter 1 or more.'],
    ['-3', 'Enter 1 or more.'],
    ['1000001', 'Enter 1,000,000 or less.'],
  ])('names the limit that %j exceeds', (input, error) => {
    expect(parseQty(input)).toEqual({error});
  });

  test('accepts 0 when `min` is 0', () => {
    expect(parseQty('0', {min: 0})).toEqual({value: 0});
  });
});

test('formatAmountInput uses the digits of the currency and no grouping', () => {
  expect(formatAmountInput('1200.00', 0)).toBe('1200');
});

test.each([
  ['en-US', '1219.90'],
  ['de-DE', '1219,90'],
])('formatAmountInput uses the decimal mark of the locale %s', (locale, expectedText) => {
  const formatter = new Intl.NumberFormat(locale);
  jest.spyOn(Intl, 'NumberFormat').mockReturnValueOnce(formatter);

  jest.isolateModules(() => {
    expect(require('./numberInput').formatAmountInput('1219.90', 2)).toBe(expectedText);
  });
});
