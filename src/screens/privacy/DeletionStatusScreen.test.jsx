import {screen, waitFor} from '@testing-library/react-native';

import {directFetch, failConnection, network} from '../../testing/network';
import {listDeletionRequests, openDeletionRequest, requestDeletion} from '../../testing/privacy';
import {pressButton, renderApp, restartApp} from '../../testing/renderApp';
import {createStockedShop, listQueueKeys, queueSale, renderPointOfSale} from '../../testing/selling';
import {createShop} from '../../testing/shop';
import {hireMember} from '../../testing/staff';

async function renderStatus() {
  const shop = await createShop();
  const account = await hireMember(shop);
  const request = await openDeletionRequest(shop, account);
  const platform = await renderApp({account, path: 'sales'});
  await screen.findByText('Deletion requested');
  return {shop, request, platform};
}

function readCachedText({keyValueStorage}) {
  return [...keyValueStorage.entries].filter(([key]) => key.startsWith('cache:')).join();
}

test('the deadline is a date in the device’s time zone', async () => {
  network.interceptRoute('GET /me', async request => {
    const account = await (await directFetch(request)).json();
    return Response.json({...account, deletionDueAt: '2031-05-02T01:30:00Z'});
  });

  await renderStatus();

  expect(screen.getByText('Erased by May 1, 2031')).toBeOnTheScreen();
});

test('cancelling opens the company again', async () => {
  const {shop} = await renderStatus();

  await pressButton('Cancel deletion');
  await pressButton('Keep my account');

  expect(await screen.findByLabelText('Sales today: $0.00')).toBeOnTheScreen();
  expect(await listDeletionRequests(shop)).toEqual([]);
});

test('an offline start shows the status and what needs a connection', async () => {
  const {platform} = await renderStatus();
  network.setOnline(false);

  await restartApp(platform);

  expect(await screen.findByText('Downloading a copy or cancelling needs a connection.')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('erasure signs the device out and leaves nothing cached', async () => {
  const {shop, request, platform} = await renderStatus();

  await shop.owner.callApi(`POST /deletion-requests/${request.id}/erase`);

  await screen.findByLabelText('Password');
  await waitFor(() => expect(readCachedText(platform)).toBe(''));
  expect(await platform.tokenStorage.readTokens()).toBeNull();
});

test('the requester’s device drops its company data, and keeps its queued sale until it syncs', async () => {
  const {shop} = await createStockedShop();
  const cashier = await hireMember(shop);
  const platform = await renderPointOfSale(cashier);
  await queueSale();
  expect(readCachedText(platform)).toContain('Oolong Tin');
  platform.removeTemporaryFiles.mockClear();
  const restoreRoute = network.interceptRoute('POST /sales', failConnection);

  await requestDeletion(cashier);
  network.setOnline(true);

  await screen.findByText('Deletion requested');
  await waitFor(() => expect(readCachedText(platform)).not.toMatch(/Oolong Tin|Corner Tea|Main store/));
  expect(platform.removeTemporaryFiles).toHaveBeenCalled();
  expect(listQueueKeys(platform)).toHaveLength(1);

  restoreRoute();
  await waitFor(() => expect(listQueueKeys(platform)).toEqual([]));
  expect(await shop.listSales()).toHaveLength(1);
});
