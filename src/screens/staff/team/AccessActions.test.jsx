import {screen, waitFor} from '@testing-library/react-native';

import {authorizeAs, createSocialUser} from '../../../testing/accounts';
import {createFakePlatform} from '../../../testing/fakePlatform';
import {failConnection, network} from '../../../testing/network';
import {fillField, pressButton, renderApp, restartApp} from '../../../testing/renderApp';
import {listQueueKeys, queueSale, renderPointOfSale} from '../../../testing/selling';
import {createShop, PASSWORD} from '../../../testing/shop';
import {deactivateMember, getEmployee, hireMember} from '../../../testing/staff';

const ACCESS_ENDED_TEXT = 'Your access to a company has ended';

let shop;
let cashier;

beforeEach(async () => {
  shop = await createShop();
  cashier = await hireMember(shop);
});

/** Open the cashier's profile, by default as the owner, and press the row `title`. */
async function openAction(title, options = {account: shop.owner}) {
  await renderApp({path: `team/${cashier.employeeId}`, ...options});
  await pressButton(title);
}

async function getRole(account) {
  return (await account.callApi('GET /me/employee')).role;
}

test('the owner deactivates a member', async () => {
  await openAction('Deactivate member');

  await pressButton('Deactivate');

  expect(await screen.findByText('Former')).toBeOnTheScreen();
  expect((await getEmployee(shop, cashier)).active).toBe(false);
});

test('the owner reactivates a former member', async () => {
  await deactivateMember(shop, cashier);
  await openAction('Reactivate member');

  await pressButton('Reactivate');

  expect(await screen.findByText('Deactivate member')).toBeOnTheScreen();
  expect((await getEmployee(shop, cashier)).active).toBe(true);
});

test('a deactivated member’s open app leaves the company and drops its data', async () => {
  await shop.createProduct();
  const {keyValueStorage} = await renderPointOfSale(cashier);

  await deactivateMember(shop, cashier);

  expect(await screen.findByText(ACCESS_ENDED_TEXT)).toBeOnTheScreen();
  await waitFor(() => expect([...keyValueStorage.entries.values()].join()).not.toContain('Oolong Tin'));
});

test('a reactivated member’s open app returns to the company', async () => {
  await deactivateMember(shop, cashier);
  await renderApp({account: cashier});
  await screen.findByText(ACCESS_ENDED_TEXT);

  await shop.owner.callApi(`POST /employees/${cashier.employeeId}/reactivate`);

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeOnTheScreen();
});

describe('a sale that was queued before a deactivation', () => {
  let platform;

  beforeEach(async () => {
    await shop.createProduct();
    platform = await renderPointOfSale(cashier);
    await queueSale();
    await deactivateMember(shop, cashier);
  });

  async function listSalesAfterSync() {
    await waitFor(() => expect(listQueueKeys(platform)).toEqual([]));
    return shop.listSales();
  }

  test('arrives when the device reconnects', async () => {
    network.setOnline(true);

    expect(await listSalesAfterSync()).toMatchObject([{total: '14.00'}]);
  });

  test('arrives after the app has left the company and restarted', async () => {
    const restoreRoute = network.interceptRoute('POST /sales', failConnection);
    network.setOnline(true);
    await screen.findByText(ACCESS_ENDED_TEXT);

    await restartApp(platform);
    restoreRoute();

    expect(await listSalesAfterSync()).toMatchObject([{total: '14.00'}]);
  });
});

describe('handing over with a password', () => {
  beforeEach(() => openAction('Hand over ownership'));

  test('makes the member the owner, and the owner a manager', async () => {
    await fillField('Your password', PASSWORD);
    await pressButton('Hand over');
    await screen.findByLabelText(/^Sales today/);

    expect(await getRole(cashier)).toBe('owner');
    expect(await getRole(shop.owner)).toBe('manager');
  });

  test('refuses a wrong password', async () => {
    await fillField('Your password', 'wrong password');
    await pressButton('Hand over');

    expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
  });
});

describe('handing over from an account without a password', () => {
  let socialOwner;
  let platform;

  beforeEach(async () => {
    socialOwner = await hireMember(shop, {account: await createSocialUser(), fullName: 'Robin Okafor'});
    await shop.owner.callApi(`POST /employees/${socialOwner.employeeId}/transfer-ownership`, {
      storeId: shop.store.id,
      password: PASSWORD,
    });
    platform = createFakePlatform();
    await platform.tokenStorage.writeTokens(socialOwner.tokens);
    await openAction('Hand over ownership', {platform});
  });

  function confirmIdentity({email}) {
    platform.authorizeWithProvider.mockImplementation(() => authorizeAs(email));
    return pressButton('Continue with Demo ID');
  }

  test('uses the session of a fresh sign-in with the provider', async () => {
    await confirmIdentity(socialOwner);
    await screen.findByText('You’ve confirmed that it’s you.');
    await pressButton('Hand over');
    await screen.findByLabelText(/^Sales today/);

    expect(await platform.tokenStorage.readTokens()).not.toEqual(socialOwner.tokens);
    expect(await getRole(cashier)).toBe('owner');
  });

  test('keeps the session when another account signs in at the provider', async () => {
    await confirmIdentity(await createSocialUser());

    expect(await screen.findByText(/^That’s a different account/)).toBeOnTheScreen();
    expect(await platform.tokenStorage.readTokens()).toEqual(socialOwner.tokens);
  });

  test('can repeat the confirmation', async () => {
    await confirmIdentity(socialOwner);

    await pressButton('Confirm again');

    expect(await screen.findByText('Continue with Demo ID')).toBeOnTheScreen();
  });
});
