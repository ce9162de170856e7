import {parseTaxPercent} from './tax';

test.each([
  ['8.875', '8.875'],
  ['8,875 %', '8.875'],
  ['.5', '0.5'],
  ['١٥', '15'],
  ['100', '100'],
])('reads %j as %s percent', (input, value) => {
  expect(parseTaxPercent(input)).toEqual({value});
});

test.each(['', '8.8755', '100.1', '-5', '1%5'])('refuses %j', input => {
  expect(parseTaxPercent(input)).toEqual({error: 'Enter 0 to 100, with up to 3 decimals.'});
});
