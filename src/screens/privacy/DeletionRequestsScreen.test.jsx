import {screen} from '@testing-library/react-native';

import {createRefusal, network} from '../../testing/network';
import {cancelDeletion, listDeletionRequests, openDeletionRequest} from '../../testing/privacy';
import {pressButton, pressControl, renderApp} from '../../testing/renderApp';
import {createStockedShop} from '../../testing/selling';
import {createShop} from '../../testing/shop';
import {createApplicant, hireMember} from '../../testing/staff';

/** Resolve to a shop whose cashier has made two sales and then requested deletion. */
async function createShopWithRequest() {
  const {shop, product} = await createStockedShop();
  const cashier = await hireMember(shop);
  await shop.createSale(product, {seller: cashier});
  await shop.createSale(product, {seller: cashier});
  return {shop, cashier, request: await openDeletionRequest(shop, cashier)};
}

async function renderRequest() {
  const {shop, cashier, request} = await createShopWithRequest();
  await renderApp({account: shop.owner, path: `deletion-requests/${request.id}`});
  await screen.findByText('30 days left');
  return {shop, cashier};
}

async function createRejectedApplicant(shop) {
  const applicant = await createApplicant(shop);
  await shop.owner.callApi(`POST /entry-applications/${applicant.application.id}/reject`, {
    reason: 'No vacancy',
  });
  return applicant;
}

test('a request hides the name in the owner’s open staff list, and the owner sees it as open', async () => {
  const shop = await createShop();
  const cashier = await hireMember(shop);
  await renderApp({account: shop.owner, path: 'team'});
  await screen.findByText('Ana Ruiz');

  const {label} = await openDeletionRequest(shop, cashier);

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
  await pressButton('Back');
  await pressControl('tab', 'Dashboard');
  await screen.findByText('1 open deletion request');
  await pressButton('View');
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
});

describe('list', () => {
  test('a failed load can be retried, and an empty list says how requests arrive', async () => {
    const restoreRoute = network.interceptRoute('GET /deletion-requests', async () => createRefusal(500));
    // The first live connection would load the list again by itself.
    network.setAllowsSockets(false);
    await renderApp({account: (await createShop()).owner, path: 'deletion-requests'});
    await screen.findByText('This couldn’t be loaded');
    restoreRoute();

    await pressButton('Retry');

    expect(await screen.findByText(/^Staff ask from their own Settings/)).toBeOnTheScreen();
  });

  test('a done request opens its completion record', async () => {
    const {shop, request} = await createShopWithRequest();
    await shop.owner.callApi(`POST /deletion-requests/${request.id}/erase`);
    await renderApp({account: shop.owner, path: 'deletion-requests'});

    await pressButton(new RegExp(request.label));

    expect(await screen.findByText(/^Erased on/)).toBeOnTheScreen();
    expect(screen.getByText('1 ID photo')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('the notification opens the counts of what goes and what stays', async () => {
    const {shop} = await createShopWithRequest();
    await renderApp({account: shop.owner, path: 'notifications'});

    await pressButton(/Someone asked for their data to be deleted/);

    expect(await screen.findByText('2 receipts')).toBeOnTheScreen();
    expect(screen.getByText('1 account number')).toBeOnTheScreen();
  });

  test('Erase now completes the request after a confirmation', async () => {
    const {shop} = await renderRequest();

    await pressButton('Erase now');
    await pressButton('Erase for good');

    expect(await screen.findByText(/^Erased on/)).toBeOnTheScreen();
    expect(screen.queryByText('Erase now')).toBeNull();
    expect(await listDeletionRequests(shop)).toMatchObject([{status: 'done'}]);
  });

  test('a request that is cancelled while open says so', async () => {
    const {cashier} = await renderRequest();

    await cancelDeletion(cashier);

    expect(await screen.findByText(/^It has been cancelled/)).toBeOnTheScreen();
  });

  test('offline, it says that erasing needs a connection', async () => {
    await renderRequest();

    network.setOnline(false);

    expect(await screen.findByText('Erasing needs a connection.')).toBeOnTheScreen();
  });
});

describe('a person’s page', () => {
  test('the owner opens a request for a former member', async () => {
    const shop = await createShop();
    const {employeeId} = await hireMember(shop);
    await shop.owner.callApi(`POST /employees/${employeeId}/deactivate`);
    await renderApp({account: shop.owner, path: `team/${employeeId}`});

    await pressButton('Delete their data');
    await pressButton('Delete data');

    expect(await screen.findByText(/^Cashier · requested/)).toBeOnTheScreen();
  });

  test('the owner opens a request for a rejected applicant', async () => {
    const shop = await createShop();
    const {application} = await createRejectedApplicant(shop);
    await renderApp({account: shop.owner, path: `approvals/${application.id}`});

    await pressButton('Delete their data');
    await pressButton('Delete data');

    expect(await screen.findByText(/^Applicant · requested/)).toBeOnTheScreen();
    expect(screen.getByText('1 ID photo, 1 note')).toBeOnTheScreen();
  });

  test('the rejected applicant then sees a closed application', async () => {
    const shop = await createShop();
    const applicant = await createRejectedApplicant(shop);
    await renderApp({account: applicant, path: `application/${shop.company.id}`});
    await screen.findByText('Correct and resend');

    await shop.owner.callApi(`POST /people/${applicant.application.userId}/deletion-request`);

    expect(await screen.findByText('Application closed')).toBeOnTheScreen();
    expect(screen.queryByText('Correct and resend')).toBeNull();
  });

  test('an open review loses its details and decision when the applicant asks', async () => {
    const shop = await createShop();
    const applicant = await createApplicant(shop);
    await renderApp({account: shop.owner, path: `approvals/${applicant.application.id}`});
    await screen.findByText('Approve');

    await openDeletionRequest(shop, applicant);

    await screen.findByText(/^A deletion request has removed/);
    expect(screen.queryByText(/Nia Bello|010-0142|4821/)).toBeNull();
    expect(screen.queryByText('Approve')).toBeNull();
  });
});
