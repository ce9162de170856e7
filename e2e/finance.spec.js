import {readFile} from 'node:fs/promises';

import {expect, test} from './support/fixtures';
import {createMiddayShop, openOnlineShop, parseReport} from '../src/testing/finance';
import {getRange} from '../src/utils/dateRanges';

test('an offline sale is pending, then syncs and appears in the statement', async ({openApp}) => {
  const shop = await createMiddayShop();
  const product = await shop.createProduct();
  const app = await openApp({account: shop.owner, path: 'sales'});
  await app.getTile(product).waitFor();
  await app.setOnline(false);

  await app.submitSale(product);
  await expect(app.getText('Pending sync')).toBeVisible();

  await app.setOnline(true);
  await expect(app.getText('Pending sync')).toBeHidden();
  await app.pressButton('New Sale');
  await app.pressControl('tab', 'Finance');
  await expect(app.getLabeled('Income: $14.00')).toBeVisible();
});

test('an order delivered twice shows as one receivable', async ({openApp}) => {
  const shop = await createMiddayShop();
  const {sendOrder} = await openOnlineShop(shop, await shop.createProduct());
  const app = await openApp({account: shop.owner, path: 'finance'});

  await sendOrder('WEB-1');
  await sendOrder('WEB-1');

  await app.pressButton('Owed to you now: $24.00, 1 online order');
  await expect(app.getText('WEB-1')).toHaveCount(1);
});

test('this month’s sales report downloads with one row per sale', async ({openApp}) => {
  const shop = await createMiddayShop();
  const product = await shop.createProduct();
  const sales = [await shop.createSale(product), await shop.createSale(product, {qty: 2})];
  const {from, to} = getRange('month', shop.today);
  const app = await openApp({account: shop.owner, path: 'finance'});

  await app.pressButton(/Reports/);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Export CSV')]);

  const text = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe(`shoplark-sales-${from}-to-${to}.csv`);
  expect(text).toMatch(/^\uFEFF/);
  expect(parseReport(text)).toMatchObject([
    {Receipt: sales[0].receiptCode, Income: '14.00'},
    {Receipt: sales[1].receiptCode, Income: '28.00'},
  ]);
});
