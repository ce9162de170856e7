import {screen, waitFor} from '@testing-library/react-native';

import {directFetch, failConnection, network} from '../../testing/network';
import {requestDeletion} from '../../testing/privacy';
import {
  DESKTOP_WINDOW,
  pressControl,
  renderApp,
  restartApp,
  waitUntilTextIsGone,
} from '../../testing/renderApp';
import {createStockedShop} from '../../testing/selling';
import {createShop} from '../../testing/shop';
import {hireMember} from '../../testing/staff';

function readStoredText({keyValueStorage}) {
  return [...keyValueStorage.entries.values()].join();
}

/** Open the owner's sales history, and wait until it shows and has stored a sale by Ana Ruiz. */
async function renderCachedHistory() {
  const {shop, product} = await createStockedShop();
  const cashier = await hireMember(shop);
  await shop.createSale(product, {seller: cashier});
  const platform = await renderApp({account: shop.owner, path: 'sales/history', window: DESKTOP_WINDOW});
  await screen.findByText('Ana Ruiz');
  await waitFor(() => expect(readStoredText(platform)).toContain('Ana Ruiz'));
  return {cashier, platform};
}

/** Keep fresh responses from overwriting the stored ones. */
function failSaleQueries() {
  network.interceptRoute('GET /sales', failConnection);
  network.interceptRoute('GET /dashboard', failConnection);
}

test('a connected device replaces the name on screen and in storage', async () => {
  const {cashier, platform} = await renderCachedHistory();

  await requestDeletion(cashier);

  await waitFor(() => expect(screen.getByText(/^Former staff/)).toBeOnTheScreen());
  await waitFor(() => expect(readStoredText(platform)).not.toContain('Ana Ruiz'));
});

test('a device that was offline drops the name on reconnecting, even if it cannot load the sales', async () => {
  const {cashier, platform} = await renderCachedHistory();
  network.setOnline(false);
  await requestDeletion(cashier);
  failSaleQueries();

  network.setOnline(true);

  await waitUntilTextIsGone('Ana Ruiz');
  expect(readStoredText(platform)).not.toContain('Ana Ruiz');
});

test('a device that was closed drops the name from a list that it does not open', async () => {
  const {cashier, platform} = await renderCachedHistory();
  screen.unmount();
  await requestDeletion(cashier);

  await renderApp({platform, path: 'stock'});

  await screen.findByText('Oolong Tin');
  await waitFor(() => expect(readStoredText(platform)).not.toContain('Ana Ruiz'));
});

test('a device that was killed before removing the name removes it on an offline start', async () => {
  const {cashier, platform} = await renderCachedHistory();
  failSaleQueries();
  platform.keyValueStorage.removeItem = () => new Promise(() => {});
  await requestDeletion(cashier);
  await waitUntilTextIsGone('Ana Ruiz');
  network.setOnline(false);

  await restartApp(platform, {path: 'stock'});

  await screen.findByText('Oolong Tin');
  expect(readStoredText(platform)).not.toContain('Ana Ruiz');
});

test('a response that was in transit during the request is discarded', async () => {
  const shop = await createShop();
  const cashier = await hireMember(shop);
  const platform = await renderApp({account: shop.owner});
  // The live connection reloads the account once it is ready.
  await waitFor(() => expect(network.countRequests('GET /me')).toBeGreaterThan(1));
  await waitFor(() => expect(readStoredText(platform)).toContain('salesTotal'));
  let deliverResponse;
  const restoreRoute = network.interceptRoute('GET /employees', async request => {
    const response = await directFetch(request);
    return new Promise(resolve => (deliverResponse = () => resolve(response)));
  });
  await pressControl('tab', 'Staff');
  await pressControl('button', 'Team');
  await waitFor(() => expect(deliverResponse).toBeDefined());
  restoreRoute();

  await requestDeletion(cashier);
  // The stored dashboard goes when the device learns of the request.
  await waitFor(() => expect(readStoredText(platform)).not.toContain('salesTotal'));
  deliverResponse();

  await screen.findByText('Owner · All stores');
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});
