import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {fillField, pressButton, renderApp, restartApp} from '../../../testing/renderApp';
import {createStockedShop, scanWithKeyboard} from '../../../testing/selling';

const QTY_LABEL = 'Counted, Oolong Tin';

let shop;
let product;
let platform;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-1'}));
  platform = await renderApp({account: shop.owner, path: 'stock/count'});
  scanWithKeyboard('TIN-1', await screen.findByLabelText('Search products'));
  await fillField(QTY_LABEL, '8');
});

async function saveCount() {
  await pressButton('Review count');
  await pressButton('Save count');
  await screen.findByText('Count saved');
}

function listStoredCountKeys() {
  return [...platform.keyValueStorage.entries.keys()].filter(key => key.startsWith('count:'));
}

test('a count continues after a restart', async () => {
  await restartApp(platform, {path: 'stock/count'});
  await screen.findByText('Your unfinished count is back');

  await saveCount();

  expect(await shop.getStockQty(product)).toBe(8);
});

test('a restored line keeps the time at which it was entered', async () => {
  const bodies = network.recordBodies('POST /stock-moves');
  const restartedAtMs = Date.now();

  await restartApp(platform, {path: 'stock/count'});
  await screen.findByText('Your unfinished count is back');
  await saveCount();

  expect(Date.parse(bodies[0].lines[0].countedAt)).toBeLessThanOrEqual(restartedAtMs);
});

test('a removed line stays removed after a restart', async () => {
  await pressButton('Remove Oolong Tin');

  await restartApp(platform, {path: 'stock/count'});

  await screen.findByText(/^Search, scan or choose/);
  expect(screen.queryByLabelText(QTY_LABEL)).not.toBeOnTheScreen();
});

test('saving removes the stored count', async () => {
  await saveCount();

  expect(listStoredCountKeys()).toEqual([]);
});

test('discarding a restored count removes it', async () => {
  await restartApp(platform, {path: 'stock/count'});
  await screen.findByLabelText(QTY_LABEL);

  await pressButton('Back');
  await pressButton('Discard');

  expect(listStoredCountKeys()).toEqual([]);
});

test('the count of a linked product leaves the stored count alone', async () => {
  await restartApp(platform, {path: `stock/count?productId=${product.id}`});
  await fillField(QTY_LABEL, '9');
  await saveCount();

  await restartApp(platform, {path: 'stock/count'});

  expect(await screen.findByLabelText(QTY_LABEL)).toHaveDisplayValue('8');
});
