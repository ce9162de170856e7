import {expect, test} from './support/fixtures';
import {PHOTO_PATH} from '../src/testing/photo';

test('an uploaded photo shows on the product’s tile', async ({openApp, shop}) => {
  const product = await shop.createProduct();
  const app = await openApp({account: shop.owner, path: `product-form/${product.id}`});

  await app.chooseFile('Choose photo', PHOTO_PATH);
  await app.getText('Remove photo').waitFor();
  await app.pressButton('Save product');
  await app.getText('All 1').waitFor();
  await app.pressControl('tab', 'Sales');

  const image = app.getTile(product).locator('img');
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
});
