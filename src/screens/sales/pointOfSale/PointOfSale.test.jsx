import {screen, waitFor} from '@testing-library/react-native';

import {createRefusal, network, stallRequest} from '../../../testing/network';
import {
  DESKTOP_WINDOW,
  fillField,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';
import {completeSale, createStockedShop, renderPointOfSale, startCheckout} from '../../../testing/selling';
import {createShop} from '../../../testing/shop';
import * as productImageModule from '../../common/ProductImage';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({category: 'Leaves'}));
  await shop.createProduct({
    name: 'Matcha Latte',
    price: '5.50',
    category: 'Drinks',
    trackStock: false,
    stockQty: 0,
  });
});

function listTileLabels() {
  return screen.queryAllByLabelText(/^Add .*\$/).map(tile => tile.props.accessibilityLabel);
}

test('a one-item sale takes 3 taps on the phone', async () => {
  await renderPointOfSale(shop.owner);

  await pressButton(/^Add Matcha Latte/);
  await pressButton('Check out $5.50, 1 item');
  await pressButton('Complete Sale · $5.50');

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  expect(await shop.listSales()).toMatchObject([{total: '5.50', payment: 'cash'}]);
});

test('a one-item sale takes 2 taps on the desktop', async () => {
  await renderPointOfSale(shop.owner, {window: DESKTOP_WINDOW});

  await pressButton(/^Add Oolong Tin/);
  await pressButton('Complete Sale · $14.00');

  expect(await screen.findByLabelText('Add Oolong Tin, $14.00, 9 left')).toBeOnTheScreen();
  expect(screen.getByText('Sale complete')).toBeOnTheScreen();
});

test('a cart change renders only its own tile again', async () => {
  const renderImage = jest.spyOn(productImageModule, 'ProductImage');
  await renderPointOfSale(shop.owner);
  renderImage.mockClear();

  await pressButton(/^Add Oolong Tin/);

  expect(renderImage.mock.calls.map(([props]) => props.product.name)).toEqual(['Oolong Tin']);
});

test('an ordinary price follows a font scale of 200%', async () => {
  await renderPointOfSale(shop.owner, {window: {...PHONE_WINDOW, fontScale: 2}});

  expect(screen.getByText('$14.00')).not.toHaveProp('allowFontScaling', false);
});

test('a category shows only its products', async () => {
  await renderPointOfSale(shop.owner);

  await pressControl('radio', 'Drinks');

  expect(listTileLabels()).toEqual(['Add Matcha Latte, $5.50']);
});

test('a search covers every category', async () => {
  await renderPointOfSale(shop.owner);
  await pressControl('radio', 'Drinks');

  await fillField('Search products', 'ool');

  await waitFor(() => expect(listTileLabels()).toEqual(['Add Oolong Tin, $14.00, 10 left']));
});

test('a search without results can be cleared', async () => {
  await renderPointOfSale(shop.owner);
  await fillField('Search products', 'umbrella');

  await pressButton('Clear search');

  await waitFor(() => expect(listTileLabels()).toHaveLength(2));
});

test('a tile follows a sale on another device', async () => {
  await renderPointOfSale(shop.owner);

  await shop.createSale(product, {qty: 10});

  expect(await screen.findByLabelText('Add Oolong Tin, $14.00, Sold out')).toBeOnTheScreen();
});

test('an archived product has no tile', async () => {
  await shop.createProduct({name: 'Winter Blend', archived: true});

  await renderPointOfSale(shop.owner);

  expect(screen.queryByText('Winter Blend')).not.toBeOnTheScreen();
});

test('the stock check uses the chosen store', async () => {
  await shop.addStore('Harbor');
  await renderPointOfSale(shop.owner);

  await pressButton(/^Selling in/);
  await pressControl('radio', 'Harbor');
  await startCheckout();
  await pressButton(/^Complete Sale/);

  expect(await screen.findByText('Only 0 left')).toBeOnTheScreen();
});

test('two identical sales in a row are two sales', async () => {
  await renderPointOfSale(shop.owner, {window: DESKTOP_WINDOW});

  await pressButton(/^Add Oolong Tin/);
  await completeSale();
  await pressButton(/^Add Oolong Tin/);
  await completeSale();

  expect(await shop.listSales()).toHaveLength(2);
});

test('a skeleton shows while the catalog loads', async () => {
  network.interceptRoute('GET /catalog', stallRequest);

  await renderApp({account: shop.owner, path: 'sales'});

  expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('a catalog that fails to load can be retried', async () => {
  network.setAllowsSockets(false);
  const restoreRoute = network.interceptRoute('GET /catalog', () => createRefusal(500));
  await renderApp({account: shop.owner, path: 'sales'});
  await screen.findByText('This couldn’t be loaded');
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Oolong Tin')).toBeOnTheScreen();
});

test('an empty catalog leads to the product form', async () => {
  await renderApp({account: (await createShop()).owner, path: 'sales'});

  await pressButton('Add product');

  expect(await screen.findByText('New product')).toBeOnTheScreen();
});
