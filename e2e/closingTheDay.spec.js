import {expect, test} from './support/fixtures';

test('a day with tax, a split payment and a refund closes on the expected cash', async ({openApp, shop}) => {
  const product = await shop.createProduct();
  const app = await openApp({account: shop.owner, path: 'settings/tax'});
  const openPath = path => app.page.goto(`${process.env.TEST_API_URL}/app/${path}`);

  await test.step('add a tax rate', async () => {
    await app.pressButton('Add a tax rate');
    await app.fillField('Name on receipts', 'Sales tax');
    await app.fillField('Percent', '10');
    await app.pressButton('Save tax rate');
    await expect(app.getText('10% added · 1 product · default')).toBeVisible();
  });

  await test.step('open the drawer', async () => {
    await openPath('cash-up/drawer');
    await app.pressControl('switch', 'Count cash in this store');
    await app.pressButton('Open it');
    await app.fillField('Cash in the drawer now', '100');
    await app.pressButton('Start with this');
    await expect(app.getControl('button', /\$100\.00.*Open/)).toBeVisible();
  });

  await test.step('sell for card and cash', async () => {
    await openPath('sales');
    await app.getTile(product).click();
    await app.getTile(product).click();
    if (app.isPhone) {
      await app.pressButton(/^Check out/);
    }
    await app.pressButton('Split');
    await app.fillField('Amount of this part', '12');
    await app.pressButton('Add this part');
    await app.pressControl('radio', '$20');
    await app.pressButton('Complete Sale · $30.80');
    await expect(app.getLabeled('Sales tax 10%: $2.80')).toBeVisible();
    await expect(app.getLabeled('Change: $1.20')).toBeVisible();
    await expect.poll(shop.listSales).toHaveLength(1);
  });

  await test.step('refund one unit in cash', async () => {
    const [sale] = await shop.listSales();
    await openPath(`receipts/${sale.id}`);
    await app.pressButton('Refund');
    await app.pressButton('One more Oolong Tin');
    await app.pressControl('radio', 'Faulty');
    await app.pressButton('Refund $15.40');
    await expect(app.getText('Part refunded')).toBeVisible();
  });

  await test.step('count the drawer', async () => {
    await openPath('cash-up/drawer');
    await app.pressButton(/\$103\.40/);
    await app.pressButton('Count and close');
    await app.fillField('Cash counted', '103');
    await app.pressButton('Close drawer');
    await expect(app.getText('$0.40 short')).toBeVisible();
  });
});
