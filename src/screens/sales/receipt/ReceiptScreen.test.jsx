import {screen} from '@testing-library/react-native';

import {loseResponse, network} from '../../../testing/network';
import {pressButton, pressControl, renderApp} from '../../../testing/renderApp';
import {createStockedShop} from '../../../testing/selling';
import {hireMember} from '../../../testing/staff';

let shop;
let product;
let sale;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({stockQty: 15}));
  sale = await shop.createSale(product, {qty: 3});
});

async function renderReceipt({id} = sale, account = shop.owner) {
  const platform = await renderApp({account, path: `receipts/${id}`});
  await screen.findByText('Completed');
  return platform;
}

async function submitVoid() {
  await pressButton('Void');
  await pressControl('radio', 'Rung up by mistake');
  await pressButton('Void sale');
}

test('a manager’s void marks the receipt and restores the stock', async () => {
  await renderReceipt(sale, await hireMember(shop, {role: 'manager', fullName: 'Lee Chen'}));

  await submitVoid();

  expect(await screen.findByText(/^Voided by Lee Chen/)).toBeOnTheScreen();
  expect(await shop.getStockQty(product)).toBe(15);
});

test('a cashier sees neither Void nor the profit', async () => {
  await renderReceipt(sale, await hireMember(shop));

  expect(screen.queryByText(/^(Void|Gross profit)$/)).not.toBeOnTheScreen();
});

test('a void needs a reason', async () => {
  await renderReceipt();

  await pressButton('Void');
  await pressButton('Void sale');

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
});

test('a void that is retried after a lost response restores the stock once', async () => {
  await renderReceipt();
  const restoreRoute = network.interceptRoute(`POST /sales/${sale.id}/void`, loseResponse);
  await submitVoid();
  await screen.findByText("Can't reach server");
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Sale voided')).toBeOnTheScreen();
  expect(await shop.getStockQty(product)).toBe(15);
});

test('a void on another device marks the open receipt', async () => {
  await renderReceipt();

  await shop.voidSale(sale);

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
});

test('offline, the void sheet says that it needs a connection', async () => {
  await renderReceipt();
  network.setOnline(false);

  await pressButton('Void');

  expect(screen.getByText('Voiding a sale needs a connection.')).toBeOnTheScreen();
});

test('a sale of an earlier day cannot be voided', async () => {
  await renderReceipt(await shop.createPastSale(product, {dayCount: 2}));

  expect(screen.getByText('A sale can only be voided on the day it was made.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Void')).not.toBeOnTheScreen();
});

test('Share hands the receipt to the share sheet as text', async () => {
  const platform = await renderReceipt();

  await pressButton('Share');

  expect(platform.shareText).toHaveBeenCalledWith({
    title: `Receipt ${sale.receiptCode}`,
    text: expect.stringContaining('3 × Oolong Tin: $42.00'),
  });
});

describe('the receipt note of the store', () => {
  beforeEach(() => shop.owner.callApi(`PATCH /stores/${shop.store.id}`, {receiptNote: '1 Main St\nVAT 123'}));

  test('is shown', async () => {
    await renderReceipt();

    expect(screen.getByText('VAT 123')).toBeOnTheScreen();
  });

  test('is shared', async () => {
    const platform = await renderReceipt();

    await pressButton('Share');

    expect(platform.shareText.mock.lastCall[0].text).toMatch(/^Corner Tea\n1 Main St\nVAT 123\n/);
  });
});

test('a failure of the share sheet is shown', async () => {
  const platform = await renderReceipt();
  platform.shareText.mockRejectedValue(new Error('No activity found'));

  await pressButton('Share');

  expect(await screen.findByText('Receipt couldn’t be shared.')).toBeOnTheScreen();
});

test('a link to an unknown sale shows an error', async () => {
  await renderApp({account: shop.owner, path: `receipts/${product.id}`});

  expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
});
