import {fireEvent, screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {fillField, pressButton, pressControl} from '../../../testing/renderApp';
import {
  completeSale,
  createStockedShop,
  listQueueKeys,
  renderPointOfSale,
  startCheckout,
} from '../../../testing/selling';

let shop;
let product;
let platform;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({price: '2.30', stockQty: 2}));
  // Without live events, the device's catalog stays stale when a test changes the server's data.
  network.setAllowsSockets(false);
  platform = await renderPointOfSale(shop.owner);
  await startCheckout();
});

async function applyDiscount(kind, text) {
  await pressButton(/^Change quantity or discount/);
  await pressControl('radio', kind);
  await fillField(`${kind} off`, text);
  await pressButton('Apply');
}

async function enterCash(text) {
  await pressControl('radio', 'Custom');
  await fillField('Cash received', text);
  await pressButton('Apply');
}

test.each([
  ['Percent', '5'],
  ['Amount', '0,12'],
])('the discount %s %s is the same on the receipt and the server', async (kind, text) => {
  await applyDiscount(kind, text);
  await completeSale();

  expect(screen.getByLabelText('Total: $2.18')).toBeOnTheScreen();
  expect(await shop.listSales()).toMatchObject([{total: '2.18', lines: [{discount: '0.12'}]}]);
});

test('a discount above the line is refused and stays in its field', async () => {
  await applyDiscount('Amount', '2.31');

  expect(await screen.findByText('The discount can’t be more than $2.30.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount off')).toHaveDisplayValue('2.31');
});

test('a quick cash amount shows the change on the receipt', async () => {
  await pressControl('radio', '$5');
  await completeSale();

  expect(screen.getByLabelText('Change: $2.70')).toBeOnTheScreen();
});

test('a custom cash amount shows the change due', async () => {
  await enterCash('20,30');

  expect(await screen.findByLabelText('Change due $18.00')).toBeOnTheScreen();
});

test('cash below the total is refused', async () => {
  await enterCash('2');

  expect(await screen.findByText('That’s less than the $2.30 due.')).toBeOnTheScreen();
});

test('a new total withdraws the cash amount', async () => {
  await pressControl('radio', '$3');

  await pressButton('One more Oolong Tin');

  expect(screen.getByLabelText('Change due $0.00')).toBeOnTheScreen();
});

test('a card payment is recorded without the cash amount chosen before it', async () => {
  await pressControl('radio', '$5');
  await pressControl('radio', 'Card');
  await completeSale();

  expect(await shop.listSales()).toMatchObject([
    {payments: [{method: 'card', amount: '2.30', tendered: null}]},
  ]);
});

test('a double tap on Complete Sale makes one sale', async () => {
  const button = screen.getByLabelText(/^Complete Sale/);

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Sale complete');

  expect(network.countRequests('POST /sales')).toBe(1);
});

test('the cart can be cleared', async () => {
  await pressButton('Clear');
  await pressButton('Clear cart');

  expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
});

test('a changed price is refused and updates the cart', async () => {
  await shop.updateProduct(product, {price: '2.50'});

  await pressButton('Complete Sale · $2.30');

  expect(await screen.findByText('A price has changed. Check the new total.')).toBeOnTheScreen();
  expect(screen.getByText('Complete Sale · $2.50')).toBeOnTheScreen();
});

test('a refusal for short stock keeps the cart and queues nothing', async () => {
  await pressButton('One more Oolong Tin');
  await shop.createSale(product);

  await pressButton(/^Complete Sale/);

  expect(await screen.findByText('Only 1 left')).toBeOnTheScreen();
  expect(screen.getByText('Complete Sale · $4.60')).toBeOnTheScreen();
  expect(listQueueKeys(platform)).toEqual([]);
});

test.each([
  [1, 'Lower the quantity of Oolong Tin.'],
  [2, 'Take Oolong Tin out of the cart.'],
])('after %i of 2 units sell elsewhere, the refusal says %j', async (qty, advice) => {
  await pressButton('One more Oolong Tin');
  await shop.createSale(product, {qty});

  await pressButton(/^Complete Sale/);

  expect(await screen.findByText(advice)).toBeOnTheScreen();
});

test('a shortage leads the owner to receive that product', async () => {
  await shop.createSale(product, {qty: 2});
  await pressButton(/^Complete Sale/);

  await pressButton('Add stock');

  expect(await screen.findByLabelText('Quantity, Oolong Tin')).toBeOnTheScreen();
});

test('a shortage in the cached level is checked again before it blocks the sale', async () => {
  await pressButton('One more Oolong Tin');
  await pressButton('One more Oolong Tin');
  await shop.receiveStock(product, 1);

  await completeSale();

  expect(await shop.getStockQty(product)).toBe(0);
});
