import {screen, waitFor} from '@testing-library/react-native';

import {network} from '../../testing/network';
import {pickDay, pickOption} from '../../testing/pickers';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  waitUntilTextIsGone,
} from '../../testing/renderApp';
import {callApi, createShop, PASSWORD} from '../../testing/shop';
import {createApplicant, hireMember} from '../../testing/staff';
import {darkTheme} from '../../theme';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

async function openSetting(title) {
  const platform = await renderApp({account: shop.owner, path: 'settings'});
  await pressButton(title);
  return platform;
}

test('a cashier has none of the company’s settings', async () => {
  await renderApp({account: await hireMember(shop), path: 'settings'});

  expect(await screen.findByText('Change password')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Company|Members and roles|Invite codes|Audit log)$/)).not.toBeOnTheScreen();
});

test('the dark appearance outlasts a restart', async () => {
  const platform = await renderApp({account: shop.owner, path: 'settings'});
  await pressControl('radio', 'Dark');

  await restartApp(platform, {path: 'settings'});

  expect(await screen.findByText('This device')).toHaveStyle({color: darkTheme.colors.heading});
});

test('the audit log says who did what to whom', async () => {
  const {application} = await hireMember(shop);
  await shop.owner.callApi(`POST /profiles/${application.profileId}/reveal`, {field: 'bankAccount'});

  await openSetting('Audit log');

  expect(await screen.findByText('Sam Patel viewed the bank account of Ana Ruiz')).toBeOnTheScreen();
});

describe('changing the password', () => {
  async function submitChange(password) {
    await openSetting('Change password');
    await fillField('Current password', password);
    await fillField('New password', 'a brand new password');
    await pressButton('Save');
  }

  test('makes the new one work', async () => {
    await submitChange(PASSWORD);
    await waitUntilTextIsGone('Save');

    const body = {email: shop.owner.email, password: 'a brand new password'};
    expect(await callApi('POST /auth/login', {body})).toHaveProperty('accessToken');
  });

  test('needs the current one', async () => {
    await submitChange('wrong password');

    expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
  });
});

describe('the company', () => {
  test('takes a new name and a two-week pay period', async () => {
    await openSetting('Company');

    await fillField('Company name', 'Corner Tea & Cake');
    await pressControl('radio', 'Every two weeks');
    await pickDay('A pay period starts on', 20);
    await pressButton('Save');
    await screen.findByText('Your companies');

    const [{company}] = (await shop.owner.callApi('GET /me')).memberships;
    expect(company).toMatchObject({
      name: 'Corner Tea & Cake',
      payPeriod: 'biweekly',
      payPeriodAnchorDate: expect.stringMatching(/-20$/),
    });
  });

  test('warns that another pay period changes past periods too', async () => {
    await openSetting('Company');

    await pressControl('radio', 'Every two weeks');

    expect(await screen.findByText('Finalize ended pay periods first')).toBeOnTheScreen();
  });

  test('keeps its currency once there is a sale', async () => {
    await shop.createSale(await shop.createProduct());
    await openSetting('Company');

    await pressButton(/^Currency: /);
    await fillField(/^Search/, 'EUR');
    await pressControl('radio', /^Euro,/);
    await pressButton('Save');

    expect(await screen.findByText('The currency can’t change once there are sales.')).toBeOnTheScreen();
  });
});

describe('stores and warehouses', () => {
  beforeEach(() => openSetting('Stores and warehouses'));

  async function saveLocation(buttonName, name) {
    await pressButton(buttonName);
    await fillField('Name', name);
    await pressButton('Save');
  }

  test('a new store gets a warehouse of its own', async () => {
    await saveLocation('Add store', 'Harbor');

    expect(await screen.findByText('Supplies Harbor')).toBeOnTheScreen();
  });

  test('a store takes a receipt note of several lines', async () => {
    await pressButton(/^Sells from /);

    await fillField('Receipt note (optional)', '12 Market Street\nThank you!');
    await pressButton('Save');

    await screen.findByText('Main store saved');
    expect((await shop.owner.callApi('GET /stores')).items).toMatchObject([
      {receiptNote: '12 Market Street\nThank you!'},
    ]);
  });

  test('a store can sell from a new warehouse', async () => {
    await saveLocation('Add warehouse', 'Depot');
    await waitUntilTextIsGone('Save');

    await pressButton(/^Sells from /);
    await pickOption('Sells from', 'Depot');
    await pressButton('Save');

    expect(await screen.findByText('Sells from Depot')).toBeOnTheScreen();
  });

  test('a warehouse can be renamed', async () => {
    await saveLocation('Supplies Main store', 'Back room');

    expect(await screen.findByText('Sells from Back room')).toBeOnTheScreen();
  });

  test('a name that is in use is refused', async () => {
    await saveLocation('Add store', 'Main store');

    expect(await screen.findByText('A store or warehouse already has that name.')).toBeOnTheScreen();
  });
});

test('a second company opens once it is created', async () => {
  await shop.createSale(await shop.createProduct());
  await openSetting('Create Company');

  await fillField('Company name', 'Harbor Books');
  await pressButton('Create Company');

  expect(await screen.findByLabelText('Sales today: $0.00')).toBeOnTheScreen();
});

describe('switching company', () => {
  let platform;

  beforeEach(async () => {
    await Promise.all([
      shop.createSale(await shop.createProduct()),
      createApplicant(shop, {fullName: 'Ana Ruiz'}),
    ]);
    const otherShop = await createShop({name: 'Harbor Books'});
    await otherShop.createProduct({name: 'Atlas'});
    await hireMember(otherShop, {account: shop.owner, role: 'manager', fullName: 'Sam Patel'});
    platform = await renderApp({account: shop.owner, path: 'staff'});
    await screen.findByText('Ana Ruiz');
    await pressControl('tab', 'Dashboard');
    await screen.findByLabelText('Sales today: $14.00');
    await pressButton('Settings');
  });

  test('shows none of the previous company’s data, even before the next one’s has loaded', async () => {
    network.setOnline(false);

    await pressButton('Harbor Books');
    await pressControl('tab', 'Staff');
    await pressControl('tab', 'Stock');

    expect(screen.queryAllByText(/Oolong Tin|Ana Ruiz|\$14\.00/, {includeHiddenElements: true}).length).toBe(
      0,
    );
  });

  test('removes the previous company’s data from the device', async () => {
    await pressButton('Harbor Books');
    await screen.findByLabelText('Sales today: $0.00');

    await waitFor(() =>
      expect([...platform.keyValueStorage.entries.values()].join()).not.toContain('Oolong Tin'),
    );
  });

  test('outlasts a restart', async () => {
    await pressButton('Harbor Books');
    await screen.findByLabelText('Sales today: $0.00');

    await restartApp(platform, {path: 'stock'});

    expect(await screen.findByText('Atlas')).toBeOnTheScreen();
  });
});
