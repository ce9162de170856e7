import {expect, test} from './support/fixtures';
import {
  connectChannel,
  createPublishedActivity,
  listActivities,
  listReceivableRefs,
} from '../src/testing/activities';
import {PHOTO_PATH} from '../src/testing/photo';

async function publishFromFirstStep(app) {
  for (const name of ['Set price and dates', 'Review and publish', 'Publish']) {
    await app.pressButton(name);
  }
}

test('a draft without a cover is blocked, and is published once it has one', async ({openApp, shop}) => {
  await shop.createProduct();
  const app = await openApp({account: shop.owner, path: 'sales/activities'});
  await app.pressButton('Create an activity');
  await app.pressButton(/^Flash sale/);

  await publishFromFirstStep(app);
  await expect(app.page.getByRole('alert')).toContainText('Add a cover photo.');
  expect(await listActivities(shop)).toMatchObject([{status: 'draft'}]);

  await app.pressButton('Add a cover photo.');
  await app.chooseFile('Choose photo', PHOTO_PATH);
  await app.getText('Replace').waitFor();
  await publishFromFirstStep(app);
  await expect(app.getText('Orders show up here the moment they arrive.')).toBeVisible();
  await expect(app.getText('Published')).toBeVisible();
});

test('an order delivered twice at once makes one online sale and one receivable', async ({openApp, shop}) => {
  const activity = await createPublishedActivity(shop, await shop.createProduct());
  const {sendOrder} = await connectChannel(shop);
  const app = await openApp({account: shop.owner, path: 'sales/activities'});
  await app.pressButton(/Winter Tea Box/);
  await app.getLabeled('Owed to you: $0.00').waitFor();

  await Promise.all([1, 2].map(() => sendOrder(activity, {externalRef: 'WEB-1'})));

  await expect(app.getLabeled('Owed to you: $24.00')).toBeVisible();
  expect(await listReceivableRefs(shop)).toEqual(['WEB-1']);
  await app.pressButton('Back');
  await app.pressControl('radio', 'History');
  await app.getControl('button', 'Filters').waitFor();
  await expect(app.getText('2 × Oolong Tin')).toHaveCount(1);
  expect(await shop.listSales()).toMatchObject([{channel: 'online', total: '24.00'}]);
});
