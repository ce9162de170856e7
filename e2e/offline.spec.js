import {expect, test} from './support/fixtures';

let app;
let product;

test.beforeEach(async ({openApp, shop}) => {
  product = await shop.createProduct({stockQty: 3});
  app = await openApp({account: shop.owner, path: 'sales'});
  await app.getTile(product).waitFor();
  await app.waitForServiceWorker();
  await app.setOnline(false);
});

test('the app reloads without a network and keeps selling', async ({shop}) => {
  const response = await app.page.reload();
  expect(response.fromServiceWorker()).toBe(true);

  await app.sellProduct(product);
  await app.page.reload();
  await expect(app.getText(/1 sale pending sync$/)).toBeVisible();
  await app.setOnline(true);

  await expect.poll(shop.listSales).toMatchObject([{total: '14.00'}]);
});

test('two tabs that replay the same 3 sales book 3', async ({shop}) => {
  await app.sellProduct(product);
  await app.sellProduct(product);
  await app.sellProduct(product);
  const otherTab = await app.openBrowserTab('sales');
  await expect(otherTab.getText(/3 sales pending sync$/)).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText(/pending sync|attention/)).toBeHidden();
  await expect(otherTab.getText(/pending sync|attention/)).toBeHidden();
  expect(await shop.listSales()).toHaveLength(3);
  expect(await shop.getStockQty(product)).toBe(0);
});

test('a tab cannot sell the units that another tab has queued', async () => {
  const otherTab = await app.openBrowserTab('sales');
  await otherTab.sellProduct(product, 2);

  await app.submitSale(product, 2);

  await expect(app.getText('Only 1 left')).toBeVisible();
});
