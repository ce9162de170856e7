import {expect, test} from './support/fixtures';

let app;
let sale;

test.beforeEach(async ({openApp, shop}) => {
  sale = await shop.createSale(await shop.createProduct({name: 'Tea <b>& Cake</b>'}), {qty: 2});
  app = await openApp({account: shop.owner, path: `receipts/${sale.id}`});
});

test('Print prints a page that holds only the receipt', async () => {
  await app.page.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.textContent);
  });
  await app.page.reload();

  await app.pressButton('Print');

  const printedText = await app.page.evaluate(() => window.printedText);
  expect(printedText).toMatch(/^Corner Tea.*Total\$28\.00Cash\$28\.00$/);
  expect(printedText).toContain(`Receipt ${sale.receiptCode}2 × Tea <b>& Cake</b>$28.00`);
});

test('Share copies the receipt as text', async () => {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await app.pressButton('Share');

  await expect(app.getText(/^Receipt copied/)).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain('Total: $28.00');
});
