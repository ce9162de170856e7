import {screen, waitFor} from '@testing-library/react-native';

import {failConnection, network, stallRequest} from '../../testing/network';
import {
  DESKTOP_WINDOW,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/renderApp';
import {createStockedShop} from '../../testing/selling';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({stockQty: 5, lowStockAt: 3}));
});

test('a skeleton shows while the figures load', async () => {
  network.interceptRoute('GET /dashboard', stallRequest);

  await renderApp({account: shop.owner});

  expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('figures that fail to load can be retried', async () => {
  network.setAllowsSockets(false);
  const restoreRoute = network.interceptRoute('GET /dashboard', failConnection);
  await renderApp({account: shop.owner});
  await screen.findByText('Check your connection, then try again.');
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Sales today: $0.00')).toBeOnTheScreen();
});

test('the checklist shows until the first sale', async () => {
  await renderApp({account: shop.owner});
  await screen.findByText('Get ready to sell');

  await shop.createSale(product);
  await screen.findByLabelText('Orders: 1');

  expect(screen.queryByText('Get ready to sell')).not.toBeOnTheScreen();
});

test('the checklist leads the owner to the tax rates', async () => {
  await renderApp({account: shop.owner});

  await pressButton(/Do you charge tax/);

  expect(await screen.findByRole('heading', {name: 'Tax rates'})).toBeOnTheScreen();
});

test('a company that charges tax is told that the total is without it', async () => {
  await shop.addTaxRate({percent: '20', isIncluded: true});
  await shop.createSale(await shop.createProduct({name: 'Teapot', price: '12.00'}));

  await renderApp({account: shop.owner});

  expect(await screen.findByLabelText('Sales today, without tax: $10.00')).toBeOnTheScreen();
});

test('a voided sale counts in no figure', async () => {
  await shop.createSale(product, {qty: 2});
  await shop.voidSale(await shop.createSale(product));

  await renderApp({account: shop.owner, window: DESKTOP_WINDOW});

  expect(await screen.findByLabelText('Sales today: $28.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders: 1')).toBeOnTheScreen();
  expect(screen.getByText('×2')).toBeOnTheScreen();
});

test.each([
  ['Week', 'Sales this week: $14.00'],
  ['Month', 'Sales this month: $14.00'],
])('the period %s has its own total', async (period, label) => {
  await shop.createSale(product);
  await renderApp({account: shop.owner});

  await pressControl('radio', period);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a store shows only its sales', async () => {
  await shop.addStore('Harbor');
  await shop.createSale(product);
  await renderApp({account: shop.owner});

  await pressButton('Store: All stores');
  await pressControl('radio', 'Harbor');

  expect(await screen.findByLabelText('Sales today: $0.00')).toBeOnTheScreen();
});

test('offline, the cached figures show with their age', async () => {
  await shop.createSale(product);
  const platform = await renderApp({account: shop.owner});
  await screen.findByText('Live');
  network.setOnline(false);

  await restartApp(platform);

  expect(await screen.findByLabelText('Sales today: $14.00')).toBeOnTheScreen();
  expect(screen.getByText(/^As of /)).toBeOnTheScreen();
});

test('a level that crosses its threshold is announced and counted', async () => {
  await renderApp({account: shop.owner});
  await screen.findByText('Live');

  await shop.createSale(product, {qty: 2});

  expect(await screen.findByText('Oolong Tin is down to 3')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Low stock: 1')).toBeOnTheScreen();
});

test('a negative-stock alert leads to a count that clears it', async () => {
  await shop.createSale(product, {qty: 7, isQueued: true});
  await renderApp({account: shop.owner});

  await pressButton(/2 more sold than were in stock/);
  await fillField('Counted, Oolong Tin', '0');
  await pressButton('Review count');
  await pressButton('Save count');
  await screen.findByText('Latest sales');

  await waitFor(() => expect(screen.queryByText('Stock below zero')).not.toBeOnTheScreen());
});
