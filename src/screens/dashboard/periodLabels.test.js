import {describeTrend, getPeriodLabels} from './periodLabels';

test('figures cached on an earlier day are named by their date', () => {
  const dashboard = {period: 'today', today: '2027-01-07', buckets: [{date: '2027-01-07'}]};

  expect(getPeriodLabels(dashboard, '2027-01-08').title).toBe('Sales, Jan 7, 2027');
});

test.each([
  ['150.00', '100.00', '50% more than last week at this time'],
  ['75.00', '100.00', '25% less than last week at this time'],
  ['99.99', '100.00', 'Level with last week at this time'],
  ['260.00', '2.00', '12,900% more than last week at this time'],
  ['10.00', '0.00', 'No sales by this time last week'],
])('%s against %s reads %j', (salesTotal, previousSalesTotal, expected) => {
  const trend = describeTrend({salesTotal, previousSalesTotal, orderCount: 1}, {comparison: 'last week'});

  expect(trend.text).toBe(expected);
});
