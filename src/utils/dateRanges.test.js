import {findRangeUnit, formatRange, getRange, parseRange, stepRange} from './dateRanges';

test.each([
  ['day', '2024-02-29', '2024-02-29', '2024-02-29'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2024-02-10', '2024-02-01', '2024-02-29'],
  ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
  ['year', '2024-06-15', '2024-01-01', '2024-12-31'],
])('the %s of %s runs from %s to %s', (unit, date, from, to) => {
  expect(getRange(unit, date)).toEqual({from, to});
  expect(findRangeUnit({from, to})).toBe(unit);
});

test.each([
  ['2026-12-31', '2026-12-31', '2027-01-01', '2027-01-01'],
  ['2027-03-08', '2027-03-14', '2027-03-15', '2027-03-21'],
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2023-01-01', '2023-12-31', '2024-01-01', '2024-12-31'],
  ['2024-02-20', '2024-02-29', '2024-03-01', '2024-03-10'],
])('%s to %s steps to %s to %s, and back', (from, to, nextFrom, nextTo) => {
  expect(stepRange({from, to}, 1)).toEqual({from: nextFrom, to: nextTo});
  expect(stepRange({from: nextFrom, to: nextTo}, -1)).toEqual({from, to});
});

test.each([
  ['2024-03-05', '2024-03-05', 'Mar 5, 2024'],
  ['2024-03-01', '2024-03-31', 'March 2024'],
  ['2024-03-01', '2024-03-30', 'Mar 1 – Mar 30, 2024'],
  ['2024-01-01', '2024-12-31', '2024'],
])('%s to %s reads "%s"', (from, to, expectedText) => {
  expect(formatRange({from, to})).toBe(expectedText);
});

test.each([
  {from: '2024-03-01'},
  {from: '2024-03-02', to: '2024-03-01'},
  {from: '2023-02-01', to: '2023-02-29'},
])('the params %j are no range', params => {
  expect(parseRange(params)).toBeNull();
});
