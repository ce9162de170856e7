import {expect, test} from './support/fixtures';

const BARCODE = '036000291452';
const SCAN_INTERVAL_MS = 50;
const FOCUS_TARGETS = {
  'no control': app => app.page.locator('body'),
  'the search field': app => app.getLabeled('Search products'),
  'the tile of another product': app => app.getTile({name: 'Whisk'}),
};

for (const [description, getFocusTarget] of Object.entries(FOCUS_TARGETS)) {
  test(`ten scans 50 ms apart add ten units while ${description} has focus`, async ({openApp, shop}) => {
    const product = await shop.createProduct({barcode: BARCODE});
    await shop.createProduct({name: 'Whisk'});
    const app = await openApp({account: shop.owner, path: 'sales'});
    await app.getTile(product).waitFor();
    await getFocusTarget(app).focus();

    for (let scanCount = 0; scanCount < 10; scanCount += 1) {
      await app.scanCode(BARCODE);
      await app.page.waitForTimeout(SCAN_INTERVAL_MS);
    }

    await expect(app.getTile(product)).toHaveAccessibleName(/, 10 in the cart$/);
    await expect(app.getText(/\b10 items$/)).toBeVisible();
  });
}
