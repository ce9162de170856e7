import {screen} from '@testing-library/react-native';

import {createRefusal, network} from '../../testing/network';
import {pressButton, restartApp} from '../../testing/renderApp';
import {
  createStockedShop,
  listQueueKeys,
  queueSale,
  renderPointOfSale,
  startCheckout,
  syncQueuedSales,
} from '../../testing/selling';
import {hireMember} from '../../testing/staff';
import {corruptStoredValue, failStorageMethod} from '../../testing/storageFaults';

let shop;
let platform;

beforeEach(async () => {
  ({shop} = await createStockedShop());
  platform = await renderPointOfSale(shop.owner);
  await queueSale();
});

/** Open the Sync screen as `account` while the server refuses sales. Resolves to a function that ends that. */
async function refuseQueuedSale(account = shop.owner) {
  const restoreRoute = network.interceptRoute('POST /sales', () => createRefusal(403));
  await syncQueuedSales();
  await restartApp(platform, {account, path: 'sales'});
  await screen.findByText('1 sale needs attention');
  await pressButton('View');
  return restoreRoute;
}

test('the progress says why a sale is still waiting', async () => {
  network.interceptRoute('POST /sales', () => createRefusal(503));
  await pressButton('View');

  network.setOnline(true);

  expect(await screen.findByText('Refused with 503. Shoplark keeps trying.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 sale synced')).toBeOnTheScreen();
});

test('the progress does not show the technical message of a device failure', async () => {
  network.interceptRoute('POST /sales', () => createRefusal(401));
  platform.tokenStorage.readTokens = () => Promise.reject(new Error('errSecInteractionNotAllowed'));
  await pressButton('View');

  network.setOnline(true);

  expect(await screen.findByText(/keeps trying/)).toHaveTextContent(/^Something went wrong on this device/);
});

test('a refused sale can be tried again', async () => {
  const restoreRoute = await refuseQueuedSale();
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(await shop.listSales()).toHaveLength(1);
});

test('a cashier cannot discard a refused sale', async () => {
  await refuseQueuedSale(await hireMember(shop));

  expect(screen.getByText(/ask a manager to sign in on this device/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Discard')).not.toBeOnTheScreen();
});

test('a manager can discard a refused sale', async () => {
  await refuseQueuedSale(await hireMember(shop, {role: 'manager'}));

  await pressButton('Discard');
  await pressButton('Discard sale');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(listQueueKeys(platform)).toEqual([]);
});

test('a full storage drops no queued sale', async () => {
  failStorageMethod(platform, 'setMany');
  await startCheckout(2);
  await pressButton(/^Complete Sale/);
  await screen.findByText(/Free up some storage space/);
  await pressButton('Back');

  await syncQueuedSales();

  expect(await shop.listSales()).toMatchObject([{total: '14.00'}]);
});

test('an unreadable sale is reported while the others sync', async () => {
  await queueSale(2);
  corruptStoredValue(platform, listQueueKeys(platform)[0]);
  await restartApp(platform, {path: 'sync'});
  await screen.findByText('A sale saved on this device can’t be read');

  await syncQueuedSales();

  expect(await shop.listSales()).toMatchObject([{total: '28.00'}]);
});

test('Retry sends the queued sales once the storage is readable again', async () => {
  await restartApp(platform, {path: 'sync'});
  const restoreStorage = failStorageMethod(platform, 'getAllKeys');
  network.setOnline(true);
  network.setAllowsSockets(false);
  await screen.findByText('This device’s storage can’t be read');
  restoreStorage();

  await pressButton('Retry');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(await shop.listSales()).toMatchObject([{total: '14.00'}]);
});
