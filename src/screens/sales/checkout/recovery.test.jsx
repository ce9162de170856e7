import {screen, waitFor} from '@testing-library/react-native';

import {directFetch, loseResponse, network, stallRequest} from '../../../testing/network';
import {pressButton, restartApp, waitUntilTextIsGone} from '../../../testing/renderApp';
import {
  completeSale,
  createStockedShop,
  listQueueKeys,
  renderPointOfSale,
  startCheckout,
} from '../../../testing/selling';
import {corruptStoredValue, failStorageMethod} from '../../../testing/storageFaults';

let shop;
let platform;

beforeEach(async () => {
  ({shop} = await createStockedShop());
  platform = await renderPointOfSale(shop.owner);
  await startCheckout();
});

function findStoredKey(pattern) {
  return [...platform.keyValueStorage.entries.keys()].find(key => pattern.test(key));
}

// Each function makes the app call `suspendApp`, which never returns, at one stage of the checkout.
const SUSPENDERS_BY_STAGE = {
  'before it stores the sale': suspendApp => (platform.keyValueStorage.getAllKeys = suspendApp),
  'before the request arrives': suspendApp => network.interceptRoute('POST /sales', suspendApp),
  'before the response arrives': suspendApp =>
    network.interceptRoute('POST /sales', request => directFetch(request).then(suspendApp)),
  'before it empties the stored cart': suspendApp =>
    network.interceptRoute('POST /sales', request => {
      platform.keyValueStorage.setMany = suspendApp;
      return directFetch(request);
    }),
  'before it removes the queue item': suspendApp => (platform.keyValueStorage.removeMany = suspendApp),
};

async function killAppAtStage(stage) {
  const suspendApp = jest.fn(() => new Promise(() => {}));
  SUSPENDERS_BY_STAGE[stage](suspendApp);
  await pressButton(/^Complete Sale/);
  await waitFor(() => expect(suspendApp).toHaveBeenCalled());
  network.resetNetwork();
  await restartApp(platform, {path: 'sales'});
}

test('an app killed before it stores the sale restores the unsold cart', async () => {
  await killAppAtStage('before it stores the sale');

  expect(await screen.findByLabelText('Check out $14.00, 1 item')).toBeOnTheScreen();
  expect(await shop.listSales()).toEqual([]);
});

test.each(['before the request arrives', 'before the response arrives', 'before it empties the stored cart'])(
  'an app killed %s opens the receipt and books one sale',
  async stage => {
    await killAppAtStage(stage);

    expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
    await waitFor(() => expect(listQueueKeys(platform)).toEqual([]));
    expect(await shop.listSales()).toHaveLength(1);
  },
);

test('an app killed before it removes the queue item books one sale and has an empty cart', async () => {
  await killAppAtStage('before it removes the queue item');

  await screen.findByLabelText('Add Oolong Tin, $14.00, 9 left');
  await waitFor(() => expect(listQueueKeys(platform)).toEqual([]));
  expect(await shop.listSales()).toHaveLength(1);
});

test('a restored cart that is already booked opens as its receipt', async () => {
  const {entries} = platform.keyValueStorage;
  const storedCart = entries.get(findStoredKey(/^cart:/));
  await completeSale();
  entries.set(findStoredKey(/^cart:/), storedCart);

  await restartApp(platform, {path: 'sales'});

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});

test('a sale without an answer within 2 s is shown as pending', async () => {
  network.interceptRoute('POST /sales', stallRequest);

  await completeSale();

  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a sale whose response is lost is booked once', async () => {
  const restoreRoute = network.interceptRoute('POST /sales', loseResponse);
  await completeSale();

  restoreRoute();
  await waitUntilTextIsGone('Pending sync');

  expect(await shop.listSales()).toHaveLength(1);
});

test('a restored cart can be sold while the catalog is still loading', async () => {
  platform.keyValueStorage.entries.delete(findStoredKey(/catalog:manifest$/));
  network.interceptRoute('GET /catalog', stallRequest);
  await restartApp(platform, {path: 'checkout'});

  await completeSale();

  expect(await shop.listSales()).toHaveLength(1);
});

test.each([
  ['truncated', key => corruptStoredValue(platform, key)],
  [
    'of the wrong shape',
    key => platform.keyValueStorage.entries.set(key, '{"formatVersion":1,"value":{"saleId":7}}'),
  ],
])('a stored cart that is %s is replaced by an empty one', async (_description, corruptCart) => {
  corruptCart(findStoredKey(/^cart:/));

  await restartApp(platform, {path: 'checkout'});

  expect(await screen.findByText('The cart is empty')).toBeOnTheScreen();
});

test('a sale that a full storage refused can be completed once there is space', async () => {
  const restoreStorage = failStorageMethod(platform, 'setMany');
  await pressButton(/^Complete Sale/);
  await screen.findByText('This sale wasn’t completed');
  expect(await shop.listSales()).toEqual([]);

  restoreStorage();
  await completeSale();

  expect(await shop.listSales()).toHaveLength(1);
});
