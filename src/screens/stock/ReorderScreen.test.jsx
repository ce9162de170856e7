import {screen} from '@testing-library/react-native';

import {directFetch, network} from '../../testing/network';
import {pressButton, pressControl, renderApp} from '../../testing/renderApp';
import {createStockedShop} from '../../testing/selling';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-1', lowStockAt: 0}));
  await shop.createSale(product, {qty: 2});
  await shop.createProduct({name: 'Sencha', sku: 'SEN-1', stockQty: 1, lowStockAt: 3});
});

const renderReorderList = () => renderApp({account: shop.owner, path: 'reorder'});

/** Answer `request` with one item of the server's list. The cursor is the item's index. */
async function fetchSingleItemPage(request) {
  const url = new URL(request.url);
  const index = Number(url.searchParams.get('cursor'));
  url.searchParams.delete('cursor');
  const {items} = await (await directFetch(url.href, {headers: request.headers})).json();
  return Response.json({items: [items[index]], nextCursor: index + 1 < items.length ? `${index + 1}` : null});
}

test('the shared text holds every page of the list', async () => {
  network.interceptRoute('GET /reorder-list', fetchSingleItemPage);
  const platform = await renderReorderList();
  await screen.findByText('8 left · about 4 days');

  await pressButton('Share list');

  expect(platform.shareText.mock.lastCall[0].text).toBe(
    'Order for Corner Tea\n\n20 × Oolong Tin (TIN-1)\n3 × Sencha (SEN-1)',
  );
});

test('a longer period raises the suggested quantity', async () => {
  await renderReorderList();

  await pressControl('radio', '30 days');

  expect(await screen.findByText('Order 52')).toBeOnTheScreen();
});

test('Receive is prefilled with the chosen products', async () => {
  await renderReorderList();
  await pressControl('checkbox', /Sencha/);

  await pressButton('Receive 1');
  expect(await screen.findByLabelText(/^Quantity, /)).toHaveDisplayValue('20');
  await pressButton('Add to stock');

  await screen.findByText('Stock received');
  expect(await shop.getStockQty(product)).toBe(28);
});
