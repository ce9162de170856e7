import {screen} from '@testing-library/react-native';

import {createBill, createMiddayShop, listBills, payBill} from '../../../testing/finance';
import {network} from '../../../testing/network';
import {
  pressWithLostResponse,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../testing/renderApp';
import {addDays} from '../../../utils/dates';

let shop;

beforeEach(async () => {
  shop = await createMiddayShop();
});

function renderPayables() {
  return renderApp({account: shop.owner, path: 'finance/payables'});
}

async function enterBill(supplier, amount) {
  await pressButton('Add bill');
  await fillField('Supplier', supplier);
  await fillField('Amount', amount);
}

async function startBill(supplier, amount) {
  const platform = await renderPayables();
  await enterBill(supplier, amount);
  return platform;
}

async function saveBill() {
  await pressButton('Save bill');
  await screen.findByText('Bill saved');
}

test('overdue bills come first, and one due today is not overdue', async () => {
  await createBill(shop, {dueDate: shop.today});
  await createBill(shop, {supplier: 'Leaf Traders', dueDate: addDays(shop.today, -1)});

  await renderPayables();

  const texts = await screen.findAllByText(/^(Overdue|To pay|City Power|Leaf Traders)$/);
  expect(texts.map(text => text.props.children)).toEqual(['Overdue', 'Leaf Traders', 'To pay', 'City Power']);
  expect(await screen.findByText('1 to 30 days overdue')).toBeOnTheScreen();
});

test('a bill paid on another device moves to the paid list', async () => {
  const bill = await createBill(shop);
  await renderPayables();
  await screen.findByText('City Power');

  await payBill(shop, bill);
  await screen.findByText('No bills to pay');
  await pressControl('radio', 'Paid');

  expect(await screen.findByText('City Power')).toBeOnTheScreen();
});

test('a new bill is saved with one request', async () => {
  await startBill(' Leaf Traders ', '80,50');
  await pressControl('radio', 'Stock');

  await saveBill();

  expect(await listBills(shop)).toMatchObject([
    {supplier: 'Leaf Traders', amount: '80.50', kind: 'stock', dueDate: addDays(shop.today, 30)},
  ]);
  expect(network.requestLog.filter(route => !route.startsWith('GET'))).toEqual(['POST /payables']);
});

test('an earlier supplier is suggested', async () => {
  await createBill(shop);
  await startBill('pow', '5');

  await pressControl('radio', 'City Power');

  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('City Power');
});

test('a bill needs a supplier', async () => {
  await startBill(' ', '5');

  await pressButton('Save bill');

  expect(await screen.findByText('Enter the supplier.')).toBeOnTheScreen();
});

test('a bill that is entered again after a lost response and a restart is saved once', async () => {
  const platform = await startBill('Leaf Traders', '80');
  await pressWithLostResponse('Save bill', 'POST /payables');
  await restartApp(platform, {path: 'finance/payables'});

  await enterBill('Leaf Traders', '80');
  await saveBill();

  expect(await listBills(shop)).toHaveLength(1);
});

test('an edit after a lost response changes the one bill', async () => {
  await startBill('Leaf Traders', '80');
  await pressWithLostResponse('Save bill', 'POST /payables');

  await fillField('Amount', '90');
  await saveBill();

  expect(await listBills(shop)).toMatchObject([{amount: '90.00'}]);
});
