import {expect, test} from './support/fixtures';
import {createShop} from '../src/testing/shop';

const COMPANY_TIME_ZONE = 'Europe/Berlin';

test.use({locale: 'de-DE', timezoneId: 'Pacific/Auckland'});

let shop;

test.beforeEach(async () => {
  shop = await createShop({currency: 'EUR', timezone: COMPANY_TIME_ZONE});
});

test('an amount has the device’s separators and the company’s currency', async ({openApp}) => {
  const sale = await shop.createSale(await shop.createProduct({price: '1249.50'}));

  const app = await openApp({account: shop.owner, path: `receipts/${sale.id}`});

  await expect(app.getLabeled(/^Total: 1\.249,50\s€$/)).toBeVisible();
});

test('a time has the device’s format and the company’s time zone', async ({openApp}) => {
  const sale = await shop.createSale(await shop.createProduct());
  const expectedTime = new Date(sale.at).toLocaleTimeString('de-DE', {
    timeZone: COMPANY_TIME_ZONE,
    hour: 'numeric',
    minute: '2-digit',
  });

  const app = await openApp({account: shop.owner, path: `receipts/${sale.id}`});

  await expect(app.getText(new RegExp(`, 0?${expectedTime}$`))).toBeVisible();
});

test('a price typed with the device’s separators is saved exactly', async ({openApp}) => {
  const app = await openApp({account: shop.owner, path: 'product-form'});
  await app.fillField('Name', 'Samovar');
  await app.fillField('Price', '1.249,50');

  await app.pressButton('Save product');

  await expect.poll(shop.listProducts).toMatchObject([{price: '1249.50'}]);
});
