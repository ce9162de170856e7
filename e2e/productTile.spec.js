import {expect, test} from './support/fixtures';
import {typography} from '../src/theme/tokens';

const PRICE_TEXTS = ['$8,888.88', '$444,444.44', '$888,888,888.88'];

test('a price of up to nine digits stays on one line of its tile', async ({openApp, shop}) => {
  for (const text of PRICE_TEXTS) {
    await shop.createProduct({price: text.replace(/[$,]/g, '')});
  }
  const app = await openApp({account: shop.owner, path: 'sales'});
  if (app.isPhone) {
    await app.page.setViewportSize({width: 320, height: 640});
  }

  for (const text of PRICE_TEXTS) {
    const getHeight = async () => (await app.getText(text).boundingBox()).height;
    await expect.poll(getHeight).toBe(typography.body.lineHeight);
  }
});
