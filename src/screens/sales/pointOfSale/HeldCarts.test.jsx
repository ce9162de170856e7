import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {fillField, pressButton, restartApp} from '../../../testing/renderApp';
import {
  completeSale,
  createStockedShop,
  renderPointOfSale,
  startCheckout,
  syncQueuedSales,
} from '../../../testing/selling';

let shop;
let product;
let platform;

beforeEach(async () => {
  ({shop, product} = await createStockedShop());
  platform = await renderPointOfSale(shop.owner);
  await startCheckout();
});

async function holdCart() {
  await pressButton('Hold');
  await fillField('Name or table (optional)', 'Table 4');
  await pressButton('Hold cart');
  await screen.findByRole('button', {name: '1 held cart'});
}

test('a cart that is held offline survives a restart and is sold once', async () => {
  network.setOnline(false);
  await holdCart();
  await restartApp(platform, {path: 'sales'});

  await pressButton('1 held cart');
  await pressButton(/Table 4/);
  await pressButton(/^Check out/);
  await completeSale();
  await syncQueuedSales();

  expect(await shop.listSales()).toMatchObject([{total: '14.00'}]);
});

test('resuming after a price change says the new total', async () => {
  await holdCart();
  await shop.updateProduct(product, {price: '15.00'});
  await screen.findByLabelText(/^Add Oolong Tin, \$15\.00/);

  await pressButton('1 held cart');
  await pressButton(/Table 4/);

  expect(await screen.findByText('Prices have changed. The total is now $15.00.')).toBeOnTheScreen();
});

test('choosing a cart that another tab has resumed says so', async () => {
  const {entries} = platform.keyValueStorage;
  await holdCart();
  await pressButton('1 held cart');
  entries.delete([...entries.keys()].find(key => key.startsWith('held:')));

  await pressButton(/Table 4/);

  expect(await screen.findByText('That cart was resumed in another tab.')).toBeOnTheScreen();
});
