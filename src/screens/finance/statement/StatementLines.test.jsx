import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {createBill, createMiddayShop, openOnlineShop} from '../../../testing/finance';
import {pressButton, renderApp} from '../../../testing/renderApp';
import {hireMember, updateEmployee} from '../../../testing/staff';
import {getRange} from '../../../utils/dateRanges';
import {formatDateRange} from '../../../utils/dates';

let shop;
let storeSale;
let onlineSale;

beforeAll(async () => {
  shop = await createMiddayShop();
  await shop.addStore();
  const product = await shop.createProduct();
  const channel = await openOnlineShop(shop, product);
  await channel.sendOrder('WEB-1');
  await channel.settleOrders(['WEB-1'], '1.50');
  [onlineSale] = await shop.listSales();
  storeSale = await shop.createSale(product);
  await shop.voidSale(await shop.createSale(product));
  await createBill(shop);
  await shop.owner.callApi('POST /stock-moves', {
    id: randomUUID(),
    kind: 'damage',
    warehouseId: shop.store.warehouseId,
    reason: 'Dented',
    lines: [{productId: product.id, qty: 1}],
  });
});

async function openFigure(name, path = 'finance') {
  await renderApp({account: shop.owner, path});
  await pressButton(name);
}

async function listReceiptCodes() {
  const captions = await screen.findAllByText(/ · \w{4}-\w{4}$/);
  return captions.map(caption => caption.props.children.slice(-9));
}

test.each([
  ['Store sales: $14.00', () => [storeSale]],
  ['Online sales: $24.00', () => [onlineSale]],
  [/Cash/, () => [storeSale]],
  [/Main store/, () => [storeSale, onlineSale]],
])('%s opens exactly its completed sales', async (name, listExpectedSales) => {
  await openFigure(name);

  expect(await listReceiptCodes()).toEqual(listExpectedSales().map(sale => sale.receiptCode));
});

test.each([
  ['Income: $38.00', '3 sold · $18.00 cost'],
  ['Cost of goods: −$18.00', '3 sold · $18.00 cost'],
  ['Stock losses: −$6.00', /1 lost · Dented$/],
])('%s opens its products', async (name, expectedCaption) => {
  await openFigure(name);

  await screen.findByLabelText('Back');
  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

test('a list of entries shows the figure that it adds up to', async () => {
  await renderApp({account: shop.owner, path: 'statement/stock_losses'});

  await screen.findByText('Total');

  expect(screen.getAllByText('$6.00')).toHaveLength(2);
});

test('expenses lead to the bill', async () => {
  await openFigure('Expenses: −$100.00');

  await pressButton(/City Power/);

  expect(await screen.findByText('Left to pay of $100.00')).toBeOnTheScreen();
});

test('channel fees lead to the order’s receipt', async () => {
  await openFigure('Channel fees: −$1.50');

  await pressButton(/WEB-1/);

  expect(await screen.findByText(new RegExp(onlineSale.receiptCode))).toBeOnTheScreen();
});

test('wages open their pay periods', async () => {
  const {employeeId} = await hireMember(shop, {startDate: '2024-01-01'});
  await updateEmployee(shop, {employeeId}, {workWeekdays: [1, 2, 3, 4, 5, 6, 7]});
  await shop.owner.callApi(`POST /employees/${employeeId}/pay-rates`, {
    monthlySalary: '3000.00',
    effectiveFrom: '2024-01-01',
  });
  const {from, to} = getRange('month', shop.today);

  await openFigure(/^Wages: −/);

  expect(await screen.findByText(formatDateRange(from, to))).toBeOnTheScreen();
});

test('a link to the sales ignores invalid filters', async () => {
  await renderApp({
    account: shop.owner,
    path: 'statement/sales?from=2024-03-31&to=2024-03-01&storeId=1&payment=gold&channel=online',
  });

  expect(await listReceiptCodes()).toEqual([onlineSale.receiptCode]);
});
