import {expect, test} from './support/fixtures';
import {typography} from '../src/theme/tokens';

test('a nine-digit price stays on one line of its tile', async ({openApp, shop}) => {
  await shop.createProduct({price: '888888888.88'});
  const app = await openApp({account: shop.owner, path: 'sales'});
  if (app.isPhone) {
    await app.page.setViewportSize({width: 320, height: 640});
  }

  const price = app.getText('$888,888,888.88');

  await expect.poll(async () => (await price.boundingBox()).height).toBe(typography.body.lineHeight);
});
