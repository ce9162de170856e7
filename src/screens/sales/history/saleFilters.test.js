import {listFilterLabels, mergeQueuedSales, NO_FILTERS} from './saleFilters';

const COMPANY = {utcOffsets: [{since: '2027-03-14T07:00:00Z', minutes: -240}]};
const QUEUED_SALE = {
  id: 'sale-1',
  receiptCode: '7F3A-91KD',
  lines: [{name: 'Crème Brûlée'}],
  at: '2027-04-01T00:30:00Z',
  storeId: 'harbor',
  cashierId: 'user-1',
  payment: 'cash',
  channel: 'offline',
  status: 'pending',
};

function mergeSales(bookedSales, params) {
  return mergeQueuedSales(bookedSales, [QUEUED_SALE], {...NO_FILTERS, storeId: null, ...params}, COMPANY);
}

test.each([
  {search: '7f3a91kd'},
  {search: 'creme'},
  {from: '2027-03-31', to: '2027-03-31'},
  {storeId: 'harbor', cashierId: 'user-1', payment: 'cash', channel: 'offline'},
])('a queued sale matches %j', params => {
  expect(mergeSales([], params)).toEqual([QUEUED_SALE]);
});

test.each([
  {search: 'oolong'},
  {from: '2027-04-01', to: '2027-04-01'},
  {storeId: 'main'},
  {cashierId: 'user-2'},
  {payment: 'card'},
  {channel: 'online'},
  {status: 'voided'},
  {isFlagged: true},
])('a queued sale does not match %j', params => {
  expect(mergeSales([], params)).toEqual([]);
});

test('a sale that is both queued and booked is listed once', () => {
  const bookedSale = {...QUEUED_SALE, status: 'completed'};

  expect(mergeSales([bookedSale])).toEqual([bookedSale]);
});

test('a date range counts as one filter', () => {
  expect(listFilterLabels({...NO_FILTERS, from: '2027-03-01', to: '2027-03-31'})).toHaveLength(1);
});
