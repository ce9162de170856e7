import {screen, waitFor} from '@testing-library/react-native';

import {createRefusal, network, stallRequest} from '../testing/network';
import {pressControl, renderApp, restartApp, signIn, signOut} from '../testing/renderApp';
import {createStockedShop, listQueueKeys, queueSale, renderPointOfSale} from '../testing/selling';
import {hireMember} from '../testing/staff';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop());
});

function readStoredText({keyValueStorage}) {
  return [...keyValueStorage.entries.values()].join();
}

test('a wrong password is refused and keeps the email', async () => {
  await renderApp();

  await signIn({email: shop.owner.email, password: 'not the password'});

  expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(shop.owner.email);
});

test('signing in without a network says that the server cannot be reached', async () => {
  network.setOnline(false);
  await renderApp();

  await signIn(shop.owner);

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
});

test('signing out removes the tokens, the cached responses and the picked photos', async () => {
  await shop.createSale(product);
  const platform = await renderPointOfSale(shop.owner);

  await signOut();

  expect(await platform.tokenStorage.readTokens()).toBeNull();
  expect(readStoredText(platform)).not.toMatch(/Oolong|Sam Patel|Corner Tea/);
  expect(platform.removeTemporaryFiles).toHaveBeenCalled();
});

test('a session that the server has ended returns to sign-in and keeps the queue', async () => {
  const platform = await renderPointOfSale(shop.owner);
  await queueSale();
  ['POST /sales', 'POST /auth/refresh'].forEach(route =>
    network.interceptRoute(route, () => createRefusal(401)),
  );

  network.setOnline(true);

  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
  expect(listQueueKeys(platform)).toHaveLength(1);
});

test('a manager who becomes a cashier loses the cached costs', async () => {
  const manager = await hireMember(shop, {role: 'manager'});
  const platform = await renderPointOfSale(manager);
  expect(readStoredText(platform)).toContain('"cost"');

  await shop.owner.callApi(`PATCH /employees/${manager.employeeId}`, {role: 'cashier'});

  await waitFor(() => expect(readStoredText(platform)).not.toContain('"cost"'));
});

describe('a second user of the device', () => {
  test('sees none of the first user’s cached data', async () => {
    await shop.createSale(product);
    await renderPointOfSale(shop.owner);
    await signOut();
    ['GET /dashboard', 'GET /catalog'].forEach(route => network.interceptRoute(route, stallRequest));

    await signIn(await hireMember(shop));
    await pressControl('tab', 'Dashboard');
    await pressControl('tab', 'Stock');

    expect(screen.queryByText(/Oolong|\$14/, {includeHiddenElements: true})).not.toBeOnTheScreen();
  });

  test('sends the first user’s queued sale under that user’s name', async () => {
    await renderPointOfSale(await hireMember(shop, {fullName: 'Ana Ruiz'}));
    await queueSale();
    await signOut();
    network.setOnline(true);

    await signIn(await hireMember(shop, {fullName: 'Lee Chen'}));
    await pressControl('tab', 'Dashboard');
    await screen.findByLabelText('Sales today: $14.00');

    expect(await shop.listSales()).toMatchObject([{cashierName: 'Ana Ruiz', senderName: 'Lee Chen'}]);
  });

  test('from another company neither sees nor sends the queued sale', async () => {
    const platform = await renderPointOfSale(shop.owner);
    await queueSale();
    await signOut();
    network.setOnline(true);

    await restartApp(platform, {account: (await createStockedShop()).shop.owner, path: 'sync'});

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(listQueueKeys(platform)).toHaveLength(1);
    expect(network.countRequests('POST /sales')).toBe(0);
  });
});
