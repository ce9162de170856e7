import {screen} from '@testing-library/react-native';

import {createFakePlatform, createMemoryStorage} from '../testing/fakePlatform';
import {buildLegacyEntries} from '../testing/legacyStorage';
import {network} from '../testing/network';
import {pressButton, renderApp} from '../testing/renderApp';
import {completeSale, createStockedShop, syncQueuedSales} from '../testing/selling';

/** Start the app offline, on a device whose storage predates tax, refunds, split payments and drawers. */
async function renderLegacyDevice(path) {
  const {shop, product} = await createStockedShop();
  const account = await shop.owner.callApi('GET /me');
  const entries = buildLegacyEntries({
    userId: account.id,
    membershipId: account.memberships[0].id,
    employeeId: account.memberships[0].employeeId,
    companyId: shop.company.id,
    storeId: shop.store.id,
    warehouseId: shop.store.warehouseId,
    productId: product.id,
  });
  network.setOnline(false);
  const platform = {...createFakePlatform(), keyValueStorage: createMemoryStorage(entries)};
  await renderApp({account: shop.owner, platform, path});
  return shop;
}

test('the cart and the queued sale are booked as charged, although tax was turned on since', async () => {
  const shop = await renderLegacyDevice('checkout');
  await shop.addTaxRate();

  await completeSale();
  await syncQueuedSales();

  expect(await shop.listSales()).toMatchObject([
    {total: '14.00', tax: '0.00', payments: [{tendered: '20.00'}]},
    {total: '28.00', tax: '0.00', payment: 'card'},
  ]);
});

test('a product of the catalog joins the cart', async () => {
  await renderLegacyDevice('sales');

  await pressButton(/^Add Oolong Tin/);

  expect(await screen.findByLabelText('Check out $28.00, 2 items')).toBeOnTheScreen();
});

test.each([
  ['dashboard', undefined],
  ['sales list', 'sales/history'],
])('the %s shows its cached sale', async (_name, path) => {
  await renderLegacyDevice(path);

  expect(await screen.findByText('3 × Oolong Tin')).toBeOnTheScreen();
});

test('a cached sale opens as its receipt', async () => {
  await renderLegacyDevice('sales/history');

  await pressButton(/3 × Oolong Tin/);

  expect(await screen.findByLabelText('Total: $42.00')).toBeOnTheScreen();
});
