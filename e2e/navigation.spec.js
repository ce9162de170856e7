import {expect, test} from './support/fixtures';

let app;

test.beforeEach(async ({openApp, shop}) => {
  await shop.createSale(await shop.createProduct());
  app = await openApp({account: shop.owner});
});

async function openReceiptFromHistory() {
  await app.pressControl('tab', 'Sales');
  await app.pressControl('radio', 'History');
  await app.pressButton(/Oolong Tin/);
  await app.page.waitForURL(/\/app\/receipts\//);
}

async function editProductName() {
  await app.pressControl('tab', 'Stock');
  await app.pressButton(/Oolong Tin/);
  await app.pressButton('Edit');
  await app.fillField('Name', 'Oolong Pouch');
}

test('the dashboard’s period survives a reload', async () => {
  await app.pressControl('radio', 'Month');
  await app.page.waitForURL(/period=month/);

  await app.page.reload();

  await expect(app.getLabeled('Sales this month: $14.00')).toBeVisible();
});

test('an inner screen survives a reload', async () => {
  await openReceiptFromHistory();

  await app.page.reload();

  await expect(app.getLabeled('Total: $14.00')).toBeVisible();
});

test('Back retraces the screens, also after a reload', async () => {
  await openReceiptFromHistory();
  await app.page.reload();
  await app.getLabeled('Total: $14.00').waitFor();

  await app.page.goBack();
  await expect(app.getLabeled('Search sales')).toBeVisible();

  await app.page.goBack();
  await expect(app.getLabeled('Sales today: $14.00')).toBeVisible();
});

test('Back asks before it discards edits', async () => {
  await editProductName();

  await app.page.goBack();
  await app.pressButton('Keep editing');

  await expect(app.getLabeled('Name')).toHaveValue('Oolong Pouch');
  await expect(app.page).toHaveURL(/\/app\/product-form\//);
});

test('Back leaves an edited form once the edits are discarded', async () => {
  await editProductName();

  await app.page.goBack();
  await app.pressButton('Discard');

  await expect(app.getControl('button', 'Edit')).toBeVisible();
  await expect(app.page).toHaveURL(/\/app\/products\//);
});

test('saving a form returns to the screen before it, which shows the change', async () => {
  await editProductName();

  await app.pressButton('Save product');

  await expect(app.page).toHaveURL(/\/app\/products\//);
  await expect(app.getText('Oolong Pouch')).toBeVisible();
});

test('pressing the selected tab scrolls to the top', async () => {
  await app.page.setViewportSize({width: 390, height: 844});
  await app.pressControl('tab', 'Finance');
  await app.getText('Operating profit').scrollIntoViewIfNeeded();
  await expect(app.getText('Change period')).not.toBeInViewport();

  await app.pressControl('tab', 'Finance');

  await expect(app.getText('Change period')).toBeInViewport();
});
