import {screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';

import {createRefusal, network} from '../../testing/network';
import {DESKTOP_WINDOW, pressButton, pressControl, renderApp} from '../../testing/renderApp';
import {createStockedShop, scanWithKeyboard} from '../../testing/selling';
import {createShop} from '../../testing/shop';
import {hireMember} from '../../testing/staff';

const PRODUCT_NAME = /^(Oolong Tin|Sencha|Whisk|Latte|Winter Blend)$/;

let shop;
let product;

beforeAll(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-1'}));
  await shop.createProduct({name: 'Sencha', stockQty: 2, lowStockAt: 3});
  await shop.createProduct({name: 'Whisk', stockQty: 0});
  await shop.createProduct({name: 'Latte', stockQty: 0, trackStock: false});
  await shop.createProduct({name: 'Winter Blend', stockQty: 0, archived: true});
  await shop.createSale(product);
});

test.each([
  ['All 4', ['Latte', 'Oolong Tin', 'Sencha', 'Whisk']],
  ['Low stock 1', ['Sencha']],
  ['Out of stock 1', ['Whisk']],
  ['Archived 1', ['Winter Blend']],
])('the filter %j lists %j', async (filter, expectedNames) => {
  await renderApp({account: shop.owner, path: 'stock'});

  await pressControl('radio', filter);

  expect(screen.getAllByText(PRODUCT_NAME).map(text => text.props.children)).toEqual(expectedNames);
});

test('the sum of all warehouses names the one that is low', async () => {
  const {shop: twoStoreShop, product: lowProduct} = await createStockedShop({lowStockAt: 3});
  const harbor = await twoStoreShop.addStore('Harbor');
  await twoStoreShop.owner.callApi('POST /stock-moves', {
    id: createUuid(),
    kind: 'receive',
    warehouseId: harbor.warehouseId,
    reason: 'Delivery',
    lines: [{productId: lowProduct.id, qty: 2, unitCost: '6.00'}],
  });

  await renderApp({account: twoStoreShop.owner, path: 'stock'});

  expect(await screen.findByText('low in Harbor')).toBeOnTheScreen();
});

test('the phone’s menu leads to the import', async () => {
  await renderApp({account: shop.owner, path: 'stock'});

  await pressButton('Manage products');
  await pressButton(/Import/);

  expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
});

test('a history filter without results can be cleared', async () => {
  await renderApp({account: shop.owner, path: 'stock/history'});
  await pressControl('radio', 'Damaged');

  await pressButton('Show all changes');

  expect(await screen.findByText('Sencha')).toBeOnTheScreen();
});

test('a scan opens the product', async () => {
  await renderApp({account: shop.owner, path: 'stock'});
  await screen.findByText('Oolong Tin');

  scanWithKeyboard('TIN-1');

  expect(await screen.findByText('$8.00 (57%)')).toBeOnTheScreen();
});

test('a product’s history names the reason and author of each move', async () => {
  await renderApp({account: shop.owner, path: `products/${product.id}`});

  expect(await screen.findByText('Opening stock · $6.00 each')).toBeOnTheScreen();
  expect(screen.getAllByText(/ · Sam Patel$/)).toHaveLength(2);
});

test('a sale in the stock history opens its receipt', async () => {
  await renderApp({account: shop.owner, path: 'stock/history', window: DESKTOP_WINDOW});

  await pressControl('button', /−1/);

  expect(await screen.findByLabelText('Total: $14.00')).toBeOnTheScreen();
});

test('a stock history that fails to load says so', async () => {
  network.interceptRoute('GET /stock-moves', () => createRefusal(500));

  await renderApp({account: shop.owner, path: 'stock/history'});

  expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
});

test.each([
  ['stock', 'Add your first product'],
  ['stock/history', 'Nothing here yet'],
  ['categories', 'No categories yet'],
  ['products/unknown', 'Product not found'],
])('without products, %s says %j', async (path, title) => {
  await renderApp({account: (await createShop()).owner, path});

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

describe('for a cashier', () => {
  const MANAGER_TEXT = /^(New product|Edit|Receive|Count|Damage|Margin|.*cost)$/i;

  test.each([
    ['list', () => 'stock'],
    ['product', () => `products/${product.id}`],
  ])('the %s shows the level, but no cost and no action', async (_screenName, getPath) => {
    await renderApp({account: await hireMember(shop), path: getPath(), window: DESKTOP_WINDOW});

    expect(await screen.findByText('9')).toBeOnTheScreen();
    expect(screen.queryByText(MANAGER_TEXT)).not.toBeOnTheScreen();
  });

  test('a link to an adjustment opens the product list', async () => {
    await renderApp({account: await hireMember(shop), path: 'stock/receive'});

    expect(await screen.findByText('All 4')).toBeOnTheScreen();
  });
});
