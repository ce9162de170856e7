import {expect, test} from './support/fixtures';
import {createEmail, PASSWORD} from '../src/testing/shop';
import {hireMember} from '../src/testing/staff';

test('a new company starts with no sales and a default store', async ({openApp}) => {
  const app = await openApp();
  await app.pressButton('Create an account');
  await app.fillField('Your name', 'Sam Patel');
  await app.fillField('Email', createEmail());
  await app.fillField('Password', PASSWORD);
  await app.pressButton('Create account');

  await app.pressButton(/^Create Company/);
  await app.fillField('Company name', 'Corner Tea');
  await app.pressButton('Create Company');

  await expect(app.getLabeled('Sales today: $0.00')).toBeVisible();
  await expect(app.getText(/Main store$/)).toBeVisible();
});

test('a cashier’s sale lowers the stock and raises the total on another device', async ({openApp, shop}) => {
  const product = await shop.createProduct({stockQty: 3});
  const cashierApp = await openApp({account: await hireMember(shop), path: 'sales'});
  const ownerApp = await openApp({account: shop.owner});
  await expect(ownerApp.getText('Live')).toBeVisible();

  await cashierApp.sellProduct(product, 2);

  await expect(cashierApp.getText('1 left')).toBeVisible();
  await expect(ownerApp.getLabeled('Sales today: $28.00')).toBeVisible();
});

test('a cashier cannot sell 2 when the stock is 1', async ({openApp, shop}) => {
  const product = await shop.createProduct({stockQty: 1});
  const app = await openApp({account: await hireMember(shop), path: 'sales'});

  await app.submitSale(product, 2);

  await expect(app.getText('Only 1 left')).toBeVisible();
  expect(await shop.listSales()).toEqual([]);
});

test('an offline sale is pending, then syncs and reaches the dashboard', async ({openApp, shop}) => {
  const product = await shop.createProduct();
  const app = await openApp({account: shop.owner, path: 'sales'});
  await app.getTile(product).waitFor();
  await app.setOnline(false);

  await app.submitSale(product);
  await expect(app.getText('Pending sync')).toBeVisible();

  await app.setOnline(true);
  await expect(app.getText('Pending sync')).toBeHidden();
  await app.pressButton('New Sale');
  await app.pressControl('tab', 'Dashboard');
  await expect(app.getLabeled('Sales today: $14.00')).toBeVisible();
});
